import { MINUTE_MS } from '../../app/domain/duration'

/** Advances the wall clock that `launchApp` stopped, and runs the timeouts that become due. */
export async function advanceClock(page, durationMin) {
  const durationMs = durationMin * MINUTE_MS
  await page.clock.setFixedTime((await page.evaluate(() => Date.now())) + durationMs)
  await page.clock.fastForward(durationMs)
}
