import { defineConfig } from '@playwright/test'

import { BASE_CONFIG } from '../../e2e/support/environment'

const PHONES = [
  { viewport: { width: 390, height: 844 }, safeAreaInsets: { top: 47, bottom: 34 } },
  { viewport: { width: 320, height: 568 }, safeAreaInsets: { top: 20, bottom: 0 } },
]
const LOCALES_BY_LANGUAGE = { en: 'en-GB', de: 'de-DE' }

export default defineConfig(BASE_CONFIG, {
  testMatch: 'capture.js',
  reporter: 'dot',
  projects: PHONES.flatMap(({ viewport, safeAreaInsets }) =>
    Object.entries(LOCALES_BY_LANGUAGE).map(([language, locale]) => ({
      name: `${viewport.width}x${viewport.height}-${language}`,
      metadata: { language, safeAreaInsets },
      use: { viewport, locale, deviceScaleFactor: 2, reducedMotion: 'reduce' },
    })),
  ),
})
