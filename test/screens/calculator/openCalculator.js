import { launchApp } from '../../support/TestDevice'
import { pressControl } from '../../support/userActions'

/** Launches the app, opens the Calculator by its shortcut, and returns the device. */
export async function openCalculator(storageEntries) {
  const device = await launchApp(storageEntries)
  await pressControl('Calculator')
  return device
}
