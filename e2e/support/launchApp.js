import { SEED_TIME_MS } from '../../dev/seeds/seeds'

/**
 * Opens the preview with `storage` stored and the wall clock stopped at `SEED_TIME_MS`. Timeouts still run.
 * A reload keeps what the app has stored since.
 */
export async function launchApp(page, { storage = {}, permission = 'granted' } = {}) {
  await page.clock.setFixedTime(SEED_TIME_MS)
  await page.addInitScript(entries => {
    if (sessionStorage.getItem('isSeeded')) return
    sessionStorage.setItem('isSeeded', 'true')
    Object.assign(localStorage, entries)
  }, storage)
  await page.goto(`/?permission=${permission}`)
}
