import { screen } from '@testing-library/react-native'

import { STEP } from '../../../dev/seeds/napoletanaSteps'
import { seedActiveBake, seedPrefs } from '../../../dev/seeds/seeds'
import { MINUTE_MS } from '../../support/durations'
import { launchAndStartTimer, launchApp } from '../../support/launch'
import { getButton, queryButton } from '../../support/queries'
import { pressControl } from '../../support/userActions'

const ANY_BANNER = /^Reminders (are off|may be late)/

describe('prompt', () => {
  it('does not show, nor does a banner, before a timer starts', async () => {
    const device = await launchApp(seedActiveBake({ stepIndex: STEP.rest }))

    expect(device.reminders.promptCount).toBe(0)
    expect(screen.queryByText(ANY_BANNER)).toBeNull()
  })

  it('shows on the first Start, and leaves no banner when granted', async () => {
    const device = await launchAndStartTimer(STEP.rest)

    expect(device.reminders.promptCount).toBe(1)
    expect(screen.queryByText(ANY_BANNER)).toBeNull()
  })

  it('loses no timer when the app is killed while it is open', async () => {
    const device = await launchAndStartTimer(STEP.rest, { promptAnswer: new Promise(() => {}) })

    await device.restartApp({ downtimeMs: MINUTE_MS })

    expect(screen.getByRole('timer')).toHaveTextContent('29:00')
  })
})

describe('banner for notifications off in Settings', () => {
  let device

  beforeEach(async () => {
    device = await launchApp({
      ...seedPrefs({ notificationsEnabled: false }),
      ...seedActiveBake({ stepIndex: STEP.rest }),
    })
    await pressControl('Start timer')
  })

  it('shows instead of a prompt and a reminder', () => {
    expect(screen.getByText(/^Reminders are off in Panetto/)).toBeVisible()
    expect(device.reminders.promptCount).toBe(0)
    expect(device.reminders.pendingReminders).toEqual([])
  })

  it('navigates to the switch that removes it', async () => {
    await pressControl('Settings')
    await pressControl('Notifications', 'switch')
    await pressControl('Back')

    expect(getButton('Pause')).toBeVisible()
    expect(screen.queryByText(ANY_BANNER)).toBeNull()
  })
})

describe('banner for a denied permission', () => {
  it('opens the system settings', async () => {
    const device = await launchAndStartTimer(STEP.rest, { promptAnswer: 'denied' })

    await pressControl('Settings')

    expect(screen.getByText(/^Reminders are off on your phone/)).toBeVisible()
    expect(device.reminders.calls).toContain('openSystemSettings')
    expect(device.reminders.pendingReminders).toEqual([])
  })

  it('is replaced by a reminder once the permission is granted there', async () => {
    const device = await launchAndStartTimer(STEP.rest, { promptAnswer: 'denied' })

    device.reminders.permissionStatus = 'granted'
    await device.suspendApp(MINUTE_MS)

    expect(screen.queryByText(ANY_BANNER)).toBeNull()
    expect(device.reminders.pendingReminders).toHaveLength(1)
  })
})

describe('banner for inexact alarms', () => {
  it('warns that the scheduled reminder may be late', async () => {
    const device = await launchAndStartTimer(STEP.rest, { promptAnswer: 'inexact' })

    expect(screen.getByText(/^Reminders may be late/)).toBeVisible()
    expect(device.reminders.pendingReminders).toHaveLength(1)
  })

  it('asks for exact alarms and then schedules again', async () => {
    const device = await launchAndStartTimer(STEP.rest, { promptAnswer: 'inexact' })

    await pressControl('Allow')

    expect(device.reminders.calls.slice(-3)).toEqual(['requestExactAlarmPermission', 'cancel', 'schedule'])
    expect(screen.queryByText(ANY_BANNER)).toBeNull()
  })
})

describe('banner for a rejected reminder', () => {
  it('schedules it on Retry', async () => {
    const device = await launchAndStartTimer(STEP.rest)
    jest.spyOn(device.reminders, 'schedule').mockRejectedValueOnce(new Error('schedule failed'))
    await pressControl('+5 min')
    expect(screen.getByText(/^Your phone didn’t accept the reminder/)).toBeVisible()

    await pressControl('Retry')

    expect(queryButton('Retry')).toBeNull()
    expect(device.reminders.pendingReminders).toHaveLength(1)
  })
})
