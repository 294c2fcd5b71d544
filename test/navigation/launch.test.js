import AsyncStorage from '@react-native-async-storage/async-storage'
import { screen } from '@testing-library/react-native'
import * as SplashScreen from 'expo-splash-screen'

import { STEP } from '../../dev/seeds/napoletanaSteps'
import { seedActiveBake, seedCalculator, seedHistory, seedPrefs } from '../../dev/seeds/seeds'
import { launchApp } from '../support/launch'
import { getButton, getHeading } from '../support/queries'
import { readAllEntries, replaceAllEntries } from '../support/storedState'
import { TestDevice } from '../support/TestDevice'
import { advanceTime, pressControl, pressControls } from '../support/userActions'

it('keeps the splash screen, and renders no screen, until the stored state has loaded', async () => {
  await replaceAllEntries(seedActiveBake())
  const storedKeys = await AsyncStorage.getAllKeys()
  AsyncStorage.getAllKeys.mockReturnValueOnce(new Promise(resolve => setTimeout(resolve, 2000, storedKeys)))
  await launchApp()
  expect(SplashScreen.hide).not.toHaveBeenCalled()
  expect(screen.queryByRole('heading')).toBeNull()

  await advanceTime(2000)

  expect(SplashScreen.hide).toHaveBeenCalled()
  expect(getHeading('Mix')).toBeVisible()
})

it('reopens Guide, with Home beneath, if the app was left in Guide', async () => {
  const device = await launchApp(seedActiveBake({ isGuideOpen: false }))
  await pressControl('Continue')

  await device.restartApp()
  expect(getButton('Next: Rest')).toBeVisible()

  await pressControl('Back')
  expect(getButton('Continue')).toBeVisible()
})

it('opens Home if the app was left outside Guide', async () => {
  const device = await launchApp(seedActiveBake())
  await pressControls(['Back', 'Recipes'])

  await device.restartApp()

  expect(getButton('Continue')).toBeVisible()
})

describe.each(['prefs', 'calcSettings', 'activeBake', 'timerState'])('after a failed read of %s', key => {
  const storageEntries = {
    ...seedPrefs({ tempUnit: 'F' }),
    ...seedCalculator('pan'),
    ...seedActiveBake({ stepIndex: STEP.rest, remainingSec: 600 }),
  }
  let device

  beforeEach(async () => {
    device = new TestDevice()
    device.server.networkState = 'offline'
    device.storageFaults.unreadableKeyPattern = new RegExp(key)
    await device.launchApp(storageEntries)
  })

  it('shows an error, and changes neither storage nor reminders', async () => {
    expect(getHeading('Couldn’t open your data.')).toBeVisible()
    expect(SplashScreen.hide).toHaveBeenCalled()
    expect(await readAllEntries()).toEqual(storageEntries)
    expect(device.reminders.calls).toEqual([])
  })

  it('opens the bake on retry', async () => {
    device.storageFaults.reset()

    await pressControl('Try again')

    expect(screen.getByRole('timer')).toHaveTextContent('10:00')
  })
})

describe('with a corrupt value', () => {
  let device

  beforeEach(async () => {
    device = await launchApp({ ...seedHistory([{}]), activeBake: '{"id":' })
  })

  it('shows a notice, loads the other values and does not overwrite it', async () => {
    expect(screen.getByText(/^Some saved data was damaged/)).toBeVisible()
    expect(getHeading('Your last bake')).toBeVisible()
    expect(await AsyncStorage.getItem('activeBake')).toBe('{"id":')
  })

  it('does not repeat an acknowledged message', async () => {
    await pressControl('OK')

    await device.restartApp()

    expect(screen.queryByText(/^Some saved data was damaged/)).toBeNull()
  })
})
