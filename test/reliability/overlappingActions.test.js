import { STEP } from '../../dev/seeds/napoletanaSteps'
import { seedActiveBake } from '../../dev/seeds/seeds'
import { flushPromises, suspendCalls } from '../support/asyncControl'
import { HeadlessDevice } from '../support/HeadlessDevice'
import { readStoredValue } from '../support/storedState'

let reminders
let rootStore
let bakeStore

beforeEach(async () => {
  const device = new HeadlessDevice()
  reminders = device.reminders
  rootStore = await device.launchApp(seedActiveBake({ stepIndex: STEP.rest }))
  bakeStore = rootStore.bakeStore
})

describe.each(['getPermissionStatus', 'cancel', 'schedule'])('while Start on a 30-minute step awaits %s', name => {
  let resumeCalls

  beforeEach(async () => {
    resumeCalls = suspendCalls(reminders, name)
    rootStore.startTimer()
    await flushPromises()
  })

  it.each([
    ['pausing', () => bakeStore.pauseTimer()],
    ['skipping', () => bakeStore.skipStep(STEP.rest)],
    ['abandoning', () => bakeStore.abandonBake()],
    ['turning notifications off', () => rootStore.setNotificationsEnabled(false)],
    ['deleting all data', () => rootStore.deleteAllData()],
  ])('%s leaves no reminder', async (_, startAction) => {
    startAction()
    await flushPromises()
    await resumeCalls()

    expect(reminders.pendingReminders).toEqual([])
  })

  it('a second Start and +5 min twice leave one reminder, at 40 minutes', async () => {
    rootStore.startTimer()
    bakeStore.extendTimer(5)
    bakeStore.extendTimer(5)
    await resumeCalls()

    expect(reminders.pendingReminders).toMatchObject([{ endsAt: '2027-01-09T09:21:00.000Z' }])
    expect(await readStoredValue('timerState')).toMatchObject({ endsAt: '2027-01-09T09:21:00.000Z' })
  })

  it('Next and Undo leave one reminder, at 30 minutes', async () => {
    bakeStore.completeStep(STEP.rest)
    bakeStore.undo()
    await resumeCalls()

    expect(reminders.pendingReminders).toMatchObject([{ stepIndex: 3, endsAt: '2027-01-09T09:11:00.000Z' }])
  })
})

describe('while the permission prompt never resolves', () => {
  let timerAtPrompt

  beforeEach(async () => {
    reminders.permissionStatus = 'undetermined'
    jest.spyOn(reminders, 'requestPermission').mockImplementationOnce(async () => {
      timerAtPrompt = await readStoredValue('timerState')
      await new Promise(() => {})
    })
    rootStore.startTimer()
    await flushPromises()
  })

  it('the running timer was stored before the prompt', () => {
    expect(timerAtPrompt).toMatchObject({ state: 'running', endsAt: '2027-01-09T09:11:00.000Z' })
  })

  it('the timer can be paused, extended and resumed', async () => {
    await bakeStore.pauseTimer()
    await bakeStore.extendTimer(5)
    await rootStore.startTimer()

    expect(await readStoredValue('timerState')).toMatchObject({ state: 'running', endsAt: '2027-01-09T09:16:00.000Z' })
  })

  it('a permission granted in the system settings schedules the reminder', async () => {
    reminders.permissionStatus = 'granted'

    await rootStore.enterForeground()

    expect(reminders.pendingReminders).toMatchObject([{ endsAt: '2027-01-09T09:11:00.000Z' }])
  })

  it('the missing permission is reported on the return to the foreground', async () => {
    await rootStore.enterForeground()

    expect(rootStore.reminderStore.deliveryProblem).toBe('denied')
  })
})

it.each(['finishBake', 'abandonBake'])('gives one done history entry when %s overlaps Save', async methodName => {
  const pendingSave = bakeStore.finishBake()
  jest.advanceTimersByTime(100)

  await Promise.all([pendingSave, bakeStore[methodName]()])

  expect(rootStore.historyStore.bakes).toMatchObject([{ status: 'done' }])
})
