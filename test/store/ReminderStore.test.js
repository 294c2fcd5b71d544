import { i18n } from '../../app/i18n'
import { STEP } from '../../dev/seeds/napoletanaSteps'
import { seedActiveBake, seedPrefs } from '../../dev/seeds/seeds'
import { flushPromises, suspendCalls } from '../support/asyncControl'
import { HeadlessDevice } from '../support/HeadlessDevice'

// Both timers have their reminder in 10 minutes.
const IDLE_ENTRIES = seedActiveBake({ stepIndex: STEP.rest })
const RUNNING_ENTRIES = seedActiveBake({ stepIndex: STEP.rest, remainingSec: 600 })
const REMINDER = { stepIndex: 3, endsAt: '2027-01-09T08:51:00.000Z' }

let device
let reminders

beforeEach(() => {
  device = new HeadlessDevice()
  reminders = device.reminders
})

afterEach(() => i18n.changeLanguage('en'))

describe.each([
  ['a return to the foreground with a running timer', RUNNING_ENTRIES, rootStore => rootStore.enterForeground()],
  ['a return to the foreground with an idle timer', IDLE_ENTRIES, rootStore => rootStore.enterForeground()],
  ['a launch with a running timer', RUNNING_ENTRIES, () => device.launchApp()],
])('%s', (_, entries, openApp) => {
  let rootStore

  beforeEach(async () => {
    rootStore = await device.launchApp(entries)
    reminders.calls = []
  })

  it('does not reschedule in the last 2 s', async () => {
    jest.advanceTimersByTime(598_001)

    await openApp(rootStore)

    expect(reminders.calls).toEqual([])
    expect(reminders.pendingReminders).toMatchObject([REMINDER])
  })

  it('does not cancel a late reminder', async () => {
    jest.advanceTimersByTime(900_000)

    await openApp(rootStore)

    expect(reminders.calls).toEqual([])
  })

  it('restores an alarm that a force-stop has deleted', async () => {
    await reminders.cancelAll()

    await openApp(rootStore)

    expect(reminders.pendingReminders).toMatchObject([REMINDER])
  })
})

it('dismisses the delivered reminder of an earlier launch on Next', async () => {
  await device.launchApp(RUNNING_ENTRIES)
  jest.advanceTimersByTime(600_000)
  const { bakeStore } = await device.launchApp()

  await bakeStore.completeStep(STEP.rest)

  expect(reminders.deliveredReminders).toEqual([])
})

it('reschedules the reminder in a new language', async () => {
  const rootStore = await device.launchApp(RUNNING_ENTRIES)

  await rootStore.setLanguage('de')

  expect(reminders.pendingReminders).toMatchObject([{ message: { title: expect.stringMatching(/falten/i) } }])
})

it('shows no permission prompt while notifications are off', async () => {
  const rootStore = await device.launchApp({ ...IDLE_ENTRIES, ...seedPrefs({ notificationsEnabled: false }) })

  await rootStore.startTimer()

  expect(reminders.calls).not.toContain('requestPermission')
})

describe('deliveryProblem', () => {
  it.each([
    [null, 'undetermined'],
    ['inexact', 'inexact'],
  ])('is %p while Start requests a permission that is %s', async (expectedProblem, permissionStatus) => {
    reminders.permissionStatus = permissionStatus
    const rootStore = await device.launchApp(IDLE_ENTRIES)
    suspendCalls(reminders, 'requestPermission')

    rootStore.startTimer()
    await flushPromises()

    expect(rootStore.reminderStore.deliveryProblem).toBe(expectedProblem)
  })

  describe('after schedule has rejected', () => {
    let reminderStore

    beforeEach(async () => {
      jest.spyOn(reminders, 'schedule').mockRejectedValueOnce(new Error('Cannot schedule'))
      reminderStore = (await device.launchApp(RUNNING_ENTRIES)).reminderStore
    })

    it("is 'failed'", () => {
      expect(reminderStore.deliveryProblem).toBe('failed')
    })

    it('is null once a retry has scheduled the reminder', async () => {
      await reminderStore.syncReminder()

      expect(reminderStore.deliveryProblem).toBeNull()
      expect(reminders.pendingReminders).toMatchObject([REMINDER])
    })
  })
})
