import { i18n } from '../../app/i18n'
import { launchApp } from '../../e2e/support/launchApp'
import { test } from '../../e2e/support/test'
import { SCENES } from './scenes'

const SETTLE_DURATION_MS = 500

for (const [sceneName, { prepare, steps = [], ...launchOptions }] of Object.entries(SCENES)) {
  test(sceneName, async ({ page }, { project }) => {
    const devToolsSession = await page.context().newCDPSession(page)
    await devToolsSession.send('Emulation.setSafeAreaInsetsOverride', { insets: project.metadata.safeAreaInsets })

    await prepare?.(page)
    await launchApp(page, launchOptions)
    await page.getByRole('heading').first().waitFor()
    for (const runStep of steps) {
      await runStep(page, i18n.getFixedT(project.metadata.language))
      await page.waitForTimeout(SETTLE_DURATION_MS)
    }
    await page.mouse.move(0, 0)

    for (const colorScheme of ['light', 'dark']) {
      await page.emulateMedia({ colorScheme })
      await page.waitForTimeout(SETTLE_DURATION_MS)
      await page.screenshot({ path: `screenshots/${project.name}-${colorScheme}/${sceneName}.png` })
    }
  })
}
