import { screen } from '@testing-library/react-native'
import { useKeepAwake } from 'expo-keep-awake'

import { STEP } from '../../dev/seeds/napoletanaSteps'
import { seedActiveBake } from '../../dev/seeds/seeds'
import { MINUTE_MS } from '../support/durations'
import { launchApp } from '../support/launch'
import { getButton, getHeading } from '../support/queries'
import { pressControl } from '../support/userActions'

// Guide calls this hook while rendering, so a throwing mock is a render error in Guide alone.
jest.mock('expo-keep-awake', () => ({ useKeepAwake: jest.fn() }))

let device

beforeEach(async () => {
  device = await launchApp(seedActiveBake({ stepIndex: STEP.rest }))
  await pressControl('Start timer')
  // React logs the error that a boundary has caught.
  console.error.mockImplementation(() => {})
  useKeepAwake.mockImplementation(() => {
    throw new Error('useKeepAwake failed')
  })
  await device.suspendApp(20 * MINUTE_MS)
})

it('shows an error screen and keeps the reminder', () => {
  expect(getHeading('Something went wrong.')).toBeVisible()
  expect(device.reminders.pendingReminders).toHaveLength(1)
})

it('opens Home with the running timer on retry', async () => {
  await pressControl('Try again')

  expect(getButton('Continue')).toBeVisible()
  expect(screen.getByRole('timer')).toHaveTextContent('10:00')
})
