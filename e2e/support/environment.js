import which from 'which'

const API_PORT = 8100
const PREVIEW_PORT = 8182
const PREVIEW_URL = `http://localhost:${PREVIEW_PORT}`
const COLD_BUNDLE_TIMEOUT_MS = 10 * 60_000

export const API_URL = `http://127.0.0.1:${API_PORT}`

/** A database of the tests' own, on the server that DATABASE_URL names. */
export const DATABASE_URL = Object.assign(new URL(process.env.DATABASE_URL ?? 'postgresql:///panetto'), {
  pathname: '/panetto_e2e',
}).href

/** Playwright options that run a production build of the browser preview against the real server. */
export const BASE_CONFIG = {
  fullyParallel: true,
  reporter: 'list',
  timeout: 120_000,
  outputDir: `${process.cwd()}/test-results`,
  globalSetup: require.resolve('./buildPreview'),
  use: {
    baseURL: PREVIEW_URL,
    launchOptions: { executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium') },
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/Berlin',
    actionTimeout: 15_000,
  },
  expect: { timeout: 15_000 },
  webServer: [
    {
      command: `.venv/bin/python -m dev.prepare_database && .venv/bin/uvicorn panetto_server.main:create_app --factory --port ${API_PORT} --log-level warning`,
      cwd: `${process.cwd()}/server`,
      env: { DATABASE_URL, CORS_ORIGINS: JSON.stringify([PREVIEW_URL]) },
      url: `${API_URL}/health`,
      reuseExistingServer: !process.env.CI,
    },
    {
      command: `npx expo start dev/preview --no-dev --minify --localhost --port ${PREVIEW_PORT}`,
      cwd: process.cwd(),
      env: { EXPO_PUBLIC_API_URL: API_URL, EXPO_NO_TYPESCRIPT_SETUP: '1', EXPO_OFFLINE: '1' },
      url: PREVIEW_URL,
      reuseExistingServer: !process.env.CI,
      timeout: COLD_BUNDLE_TIMEOUT_MS,
    },
  ],
}
