import { DOUBLE_TAP_INTERVAL_MS } from '../../app/context/DoubleTapGuardContext'
import { getButton } from './locators'

export async function pressButtons(page, ...names) {
  for (const name of names) await getButton(page, name).click()
}

/** Also runs the double-tap guard's timeout, so that the next press is accepted. Requires `launchApp`'s clock. */
export async function pressGuardedButton(page, name) {
  await getButton(page, name).click()
  await page.clock.fastForward(DOUBLE_TAP_INTERVAL_MS)
}
