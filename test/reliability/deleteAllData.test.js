import { STEP } from '../../dev/seeds/napoletanaSteps'
import { seedPrefs } from '../../dev/seeds/seeds'
import { flushPromises, suspendCalls } from '../support/asyncControl'
import { HeadlessDevice } from '../support/HeadlessDevice'
import { readAllEntries, readStoredValue } from '../support/storedState'
import { INSTALL_ID, STORED_ENTRIES } from './storedEntries'

let device
let rootStore

beforeEach(async () => {
  device = new HeadlessDevice()
  rootStore = await device.launchApp({ ...STORED_ENTRIES, catalogCache: '{}' })
  await flushPromises()
})

async function listStoredKeys() {
  return Object.keys(await readAllEntries()).sort()
}

it('leaves only default preferences and the catalog cache in storage', async () => {
  await rootStore.deleteAllData()

  expect(await listStoredKeys()).toEqual(['catalogCache', 'prefs'])
  expect(await readStoredValue('prefs')).toMatchObject({ tempUnit: 'C', analyticsEnabled: true })
})

it('resets the stores', async () => {
  await rootStore.deleteAllData()

  expect(rootStore.bakeStore.bake).toBeNull()
  expect(rootStore.historyStore.bakes).toEqual([])
  expect(rootStore.calculatorStore.settings.pizzaCount).toBe(4)
})

it('cancels all reminders, including one that this process did not schedule', async () => {
  await device.reminders.schedule('other-bake', 1, '2027-01-10T00:00:00.000Z', {})
  device.reminders.calls = []

  await rootStore.deleteAllData()

  expect(device.reminders.calls).toContain('cancelAll')
  expect(device.reminders.pendingReminders).toEqual([])
})

it('replaces installId', async () => {
  await rootStore.deleteAllData()

  const { installId } = await readStoredValue('prefs')
  expect(installId).not.toBe(INSTALL_ID)
  expect(installId).toBe(rootStore.preferencesStore.prefs.installId)
})

it('keeps an opt-out from statistics', async () => {
  rootStore = await device.launchApp(seedPrefs({ analyticsEnabled: false }))

  await rootStore.deleteAllData()

  expect(await readStoredValue('prefs')).toMatchObject({ analyticsEnabled: false })
})

it.each([
  ['a debounced save', () => rootStore.calculatorStore.fields.hydrationPct.dragTo(70)],
  ['a step change', () => rootStore.bakeStore.completeStep(STEP.rest)],
  ['the queueing of an event', () => rootStore.analytics.track('recipe_opened')],
])('removes all user data when it overlaps %s', async (_, startAction) => {
  startAction()

  await rootStore.deleteAllData()
  await jest.advanceTimersByTimeAsync(1000)

  expect(await listStoredKeys()).toEqual(['catalogCache', 'prefs'])
})

it.each([
  ['succeeds', () => Promise.resolve()],
  ['fails', () => Promise.reject(new Error('Network Error'))],
])('removes the event queue when an overlapping upload %s', async (_, postEvents) => {
  device.apiClient.postEvents = postEvents
  const resumeUpload = suspendCalls(device.apiClient, 'postEvents')
  rootStore.analytics.flush()
  await flushPromises()
  rootStore.analytics.track('recipe_opened')

  await rootStore.deleteAllData()
  await resumeUpload()

  expect(await listStoredKeys()).toEqual(['catalogCache', 'prefs'])
})

it('frees the space of a storage that is too full for any write', async () => {
  device.storageFaults.isFull = true

  await expect(rootStore.deleteAllData()).rejects.toThrow('No space for key prefs')

  expect(await listStoredKeys()).toEqual(['catalogCache', 'prefs'])
})

it('rejects and shows the stored bake again when nothing can be removed', async () => {
  device.storageFaults.unwritableKeyPattern = /./

  await expect(rootStore.deleteAllData()).rejects.toThrow('Cannot write')

  expect(rootStore.bakeStore.remainingSec).toBe(1200)
  expect(device.reminders.pendingReminders).toMatchObject([{ endsAt: '2027-01-09T09:01:00.000Z' }])
})
