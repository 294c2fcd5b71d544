import { seedActiveBake } from '../../../dev/seeds/seeds'
import { TestDevice } from '../../support/TestDevice'
import { pressControl } from '../../support/userActions'

/** Launches the app in Guide, starts the timer of a Napoletana step at 9:41, and returns the device. */
export async function startTimer(stepIndex, reminderSettings) {
  const device = new TestDevice()
  Object.assign(device.reminders, reminderSettings)
  await device.launchApp(seedActiveBake({ stepIndex }))
  await pressControl(/^Start timer/)
  return device
}
