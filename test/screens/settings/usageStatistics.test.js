import { screen } from '@testing-library/react-native'

import { STEP } from '../../../dev/seeds/napoletanaSteps'
import { seedActiveBake, seedPrefs } from '../../../dev/seeds/seeds'
import { TestDevice } from '../../support/TestDevice'
import { openRecipe, pressControl, pressControls, startBake } from '../../support/userActions'

const INSTALL_ID = '11111111-1111-4111-8111-111111111111'

let device

beforeEach(() => {
  device = new TestDevice()
})

it('is on by default', async () => {
  await device.launchApp()

  await pressControl('Settings')

  expect(screen.getByRole('switch', { name: 'Anonymous usage statistics' })).toBeChecked()
})

it('sends the four events with only the install ID and the name', async () => {
  await device.launchApp({ ...seedPrefs({ installId: INSTALL_ID }), ...seedActiveBake({ stepIndex: STEP.bake }) })

  await pressControls(['Finish bake', 'Save bake'])
  await startBake('Same Day')
  await pressControls(['More options', 'Abandon bake', 'Abandon bake'])

  expect(device.server.receivedEvents).toEqual([
    { installId: INSTALL_ID, name: 'bake_finished' },
    { installId: INSTALL_ID, name: 'recipe_opened' },
    { installId: INSTALL_ID, name: 'bake_started' },
    { installId: INSTALL_ID, name: 'bake_abandoned' },
  ])
})

describe('an event queued offline', () => {
  beforeEach(async () => {
    device.server.networkState = 'offline'
    await device.launchApp()
    await openRecipe('Napoletana')
    await pressControls(['Back', 'Back', 'Settings'])
    device.server.networkState = 'online'
  })

  it('is sent on the next launch', async () => {
    await device.restartApp()

    expect(device.server.receivedEvents).toMatchObject([{ name: 'recipe_opened' }])
  })

  it('is never sent once statistics have been turned off', async () => {
    await pressControl('Anonymous usage statistics', 'switch')

    await pressControl('Anonymous usage statistics', 'switch')
    await device.restartApp()

    expect(device.server.receivedEvents).toEqual([])
  })

  it('is never sent after "Delete all my data"', async () => {
    await pressControls(['Delete all my data', 'Delete everything'])

    await device.restartApp()

    expect(device.server.receivedEvents).toEqual([])
  })
})
