import AsyncStorage from '@react-native-async-storage/async-storage'
import { screen } from '@testing-library/react-native'

import { STEP } from '../../../dev/seeds/napoletanaSteps'
import { seedActiveBake, seedCalculator, seedHistory, seedPrefs } from '../../../dev/seeds/seeds'
import { launchApp } from '../../support/launch'
import { getButton, getHeading, getInputValues, HOME_HINT } from '../../support/queries'
import { readStoredValue } from '../../support/storedState'
import { openRecipe, pressControl, pressControls } from '../../support/userActions'

async function requestDeleteAll(prefs) {
  const device = await launchApp({
    ...seedPrefs({ tempUnit: 'F', defaultYeastType: 'instant', ...prefs }),
    ...seedCalculator('pan', { pizzaCount: 9 }),
    ...seedActiveBake({ stepIndex: STEP.rest }),
    ...seedHistory([{ daysAgo: 1 }, { daysAgo: 2 }]),
  })
  await pressControls(['Start timer', 'Back', 'Settings', 'Delete all my data'])
  return device
}

it('deletes nothing when the confirmation is cancelled', async () => {
  const device = await requestDeleteAll()

  await pressControl('Cancel')
  await device.restartApp()

  expect(getButton('Continue')).toBeVisible()
})

it.each([
  ['at once', () => {}],
  ['after a restart', device => device.restartApp()],
])('leaves no active or past bake %s', async (_, continueApp) => {
  const device = await requestDeleteAll()

  await pressControl('Delete everything')
  await continueApp(device)

  expect(screen.getByText(HOME_HINT)).toBeVisible()
})

it('cancels the reminder', async () => {
  const device = await requestDeleteAll()
  expect(device.reminders.pendingReminders).toHaveLength(1)

  await pressControl('Delete everything')

  expect(device.reminders.pendingReminders).toEqual([])
})

it('resets the Calculator and the preferences', async () => {
  await requestDeleteAll()

  await pressControls(['Delete everything', 'Calculator'])

  expect(getHeading('Basic dough')).toBeVisible()
  expect(getInputValues()).toMatchObject({ pizzas: '4', ballWeight: '250', roomTemp: '20' })
  expect(screen.getByRole('radio', { name: 'Fresh' })).toBeChecked()
})

it('sends later events under a new install ID', async () => {
  const device = await requestDeleteAll()
  const { installId } = await readStoredValue('prefs')

  await pressControl('Delete everything')
  await openRecipe('Napoletana')

  expect(device.server.receivedEvents).toEqual([
    { installId: expect.not.stringContaining(installId), name: 'recipe_opened' },
  ])
})

it('keeps an opt-out from statistics', async () => {
  const device = await requestDeleteAll({ analyticsEnabled: false })

  await pressControl('Delete everything')
  await device.restartApp()
  await pressControl('Settings')

  expect(screen.getByRole('switch', { name: 'Anonymous usage statistics' })).not.toBeChecked()
})

it('reports a storage failure and can be repeated', async () => {
  await requestDeleteAll()
  AsyncStorage.getAllKeys.mockRejectedValueOnce(new Error('getAllKeys failed'))
  await pressControl('Delete everything')
  expect(screen.getByText('That didn’t work')).toBeVisible()

  await pressControl('Delete everything')

  expect(screen.getByText(HOME_HINT)).toBeVisible()
})
