import { STEP } from '../../dev/seeds/napoletanaSteps'
import { seedActiveBake } from '../../dev/seeds/seeds'
import { HeadlessDevice } from '../support/HeadlessDevice'
import { readStoredValue } from '../support/storedState'

let device
let rootStore

beforeEach(async () => {
  device = new HeadlessDevice()
  rootStore = await device.launchApp(seedActiveBake({ stepIndex: STEP.rest, remainingSec: 1200 }))
})

describe.each([
  ['prefs', () => rootStore.preferencesStore.update({ tempUnit: 'F' }), { tempUnit: 'F' }],
  ['calcSettings', () => rootStore.calculatorStore.update({ pizzaCount: 6 }), { pizzaCount: 6 }],
  ['activeBake', () => rootStore.bakeStore.completeStep(STEP.rest), { currentStep: 4 }],
  ['timerState', () => rootStore.bakeStore.pauseTimer(), { pausedRemainingSec: 1200 }],
])('a failed write of %s', (key, changeState, expectedValue) => {
  beforeEach(async () => {
    device.storageFaults.isFull = true
    await changeState()
  })

  it('is reported for as long as its retry fails', async () => {
    await rootStore.autosaveStore.retryFailedSaves()

    expect(rootStore.autosaveStore.hasFailedSave).toBe(true)
  })

  it('is saved by a retry', async () => {
    device.storageFaults.reset()

    await rootStore.autosaveStore.retryFailedSaves()

    expect(await readStoredValue(key)).toMatchObject(expectedValue)
    expect(rootStore.autosaveStore.hasFailedSave).toBe(false)
  })

  it.each(['enterForeground', 'leaveForeground'])('is retried by %s', async methodName => {
    device.storageFaults.reset()

    await rootStore[methodName]()

    expect(await readStoredValue(key)).toMatchObject(expectedValue)
  })
})

it('moves the reminder although the extended timer cannot be saved', async () => {
  device.storageFaults.isFull = true

  await rootStore.bakeStore.extendTimer(5)

  expect(device.reminders.pendingReminders).toMatchObject([{ endsAt: '2027-01-09T09:06:00.000Z' }])
})

describe.each([
  ['finishBake', 'done'],
  ['abandonBake', 'abandoned'],
])('a failed history write in %s', (methodName, status) => {
  describe.each([
    ['drops', false],
    ['keeps', true],
  ])('on storage that %s the rejected value', (_, keepsRejectedValues) => {
    beforeEach(async () => {
      Object.assign(device.storageFaults, { isFull: true, keepsRejectedValues })
      await expect(rootStore.bakeStore[methodName]()).rejects.toThrow('No space')
      device.storageFaults.reset()
    })

    it('keeps the bake active, with its reminder', () => {
      expect(rootStore.bakeStore.bake.status).toBe('active')
      expect(device.reminders.pendingReminders).toMatchObject([{ endsAt: '2027-01-09T09:01:00.000Z' }])
    })

    it('keeps the bake active after a restart', async () => {
      const { bakeStore, historyStore } = await device.launchApp()

      expect(bakeStore.remainingSec).toBe(1200)
      expect(historyStore.bakes).toEqual([])
    })

    it('gives one history entry after a later retry', async () => {
      jest.advanceTimersByTime(5000)

      await rootStore.bakeStore[methodName]()

      const { historyStore } = await device.launchApp()
      await historyStore.loadAll()
      expect(historyStore.bakes).toMatchObject([{ status }])
    })
  })
})

describe('an ended bake whose activeBake key could not be removed', () => {
  beforeEach(async () => {
    device.storageFaults.unwritableKeyPattern = /activeBake/
    await rootStore.bakeStore.abandonBake()
    device.storageFaults.reset()
  })

  it('is only in history after a restart', async () => {
    const { bakeStore, historyStore } = await device.launchApp()

    expect(bakeStore.bake).toBeNull()
    expect(historyStore.bakes).toMatchObject([{ status: 'abandoned' }])
  })

  it('does not become active again after it is deleted from history', async () => {
    await rootStore.historyStore.remove(rootStore.historyStore.bakes[0])

    const { bakeStore } = await device.launchApp()

    expect(bakeStore.bake).toBeNull()
  })
})

it('keeps a bake in history when its removal fails', async () => {
  const { bakeStore, historyStore } = rootStore
  await bakeStore.abandonBake()
  device.storageFaults.unwritableKeyPattern = /^bake:/

  await expect(historyStore.remove(historyStore.bakes[0])).rejects.toThrow('Cannot write')

  expect(historyStore.bakes).toMatchObject([{ status: 'abandoned' }])
})
