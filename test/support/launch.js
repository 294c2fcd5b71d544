import { seedActiveBake } from '../../dev/seeds/seeds'
import { TestDevice } from './TestDevice'
import { pressControl } from './userActions'

// Each function launches the app on a new `TestDevice`, and returns that device.

export async function launchApp(storageEntries) {
  const device = new TestDevice()
  await device.launchApp(storageEntries)
  return device
}

export async function launchAndOpenCalculator(storageEntries) {
  const device = await launchApp(storageEntries)
  await pressControl('Calculator')
  return device
}

/** Starts the timer of a Napoletana step at 9:41. `reminderSettings` are fields of `FakeReminders`. */
export async function launchAndStartTimer(stepIndex, reminderSettings) {
  const device = new TestDevice()
  Object.assign(device.reminders, reminderSettings)
  await device.launchApp(seedActiveBake({ stepIndex }))
  await pressControl(/^Start timer/)
  return device
}
