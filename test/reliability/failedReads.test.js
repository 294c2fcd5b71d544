import AsyncStorage from '@react-native-async-storage/async-storage'

import { flushPromises } from '../support/asyncControl'
import { HeadlessDevice } from '../support/HeadlessDevice'
import { readAllEntries } from '../support/storedState'
import { STORED_ENTRIES } from './storedEntries'

let device

beforeEach(async () => {
  device = new HeadlessDevice()
  await device.launchApp(STORED_ENTRIES)
  await flushPromises()
})

describe.each([
  ['the key list', () => AsyncStorage.getAllKeys.mockRejectedValueOnce(new Error('Cannot list keys'))],
  ...['prefs', 'calcSettings', 'activeBake', 'timerState'].map(key => [
    key,
    () => (device.storageFaults.unreadableKeyPattern = new RegExp(key)),
  ]),
])('a launch that cannot read %s', (_, injectFault) => {
  let entries

  beforeEach(async () => {
    entries = await readAllEntries()
    injectFault()
  })

  it('fails and overwrites nothing', async () => {
    const rootStore = await device.launchApp()
    await flushPromises()

    expect(rootStore.loadStatus).toBe('failed')
    expect(await readAllEntries()).toEqual(entries)
  })

  it('keeps the pending reminder', async () => {
    const rootStore = await device.launchApp()

    await rootStore.setLanguage('en')

    expect(device.reminders.pendingReminders).toMatchObject([{ endsAt: '2027-01-09T09:01:00.000Z' }])
  })

  it('finds the bake on a retry', async () => {
    const rootStore = await device.launchApp()
    device.storageFaults.reset()

    await rootStore.load()

    expect(rootStore.loadStatus).toBe('ready')
    expect(rootStore.bakeStore.remainingSec).toBe(1200)
  })
})

it('does not overwrite an event queue that cannot be read', async () => {
  device.storageFaults.unreadableKeyPattern = /eventQueue/
  const { analytics } = await device.launchApp()

  await analytics.track('recipe_opened')

  expect((await readAllEntries()).eventQueue).toBe(STORED_ENTRIES.eventQueue)
})

describe('a history that cannot be read', () => {
  let historyStore

  beforeEach(async () => {
    historyStore = (await device.launchApp()).historyStore
    await flushPromises()
    AsyncStorage.multiGet.mockRejectedValueOnce(new Error('Cannot read keys'))
    await historyStore.loadAll()
  })

  it('is reported as failed, not as corrupt', () => {
    expect(historyStore.loadStatus).toBe('failed')
    expect(historyStore.corruptBakeCount).toBe(0)
  })

  it('loads on a retry', async () => {
    await historyStore.loadAll()

    expect(historyStore.bakes).toMatchObject([{ rating: 5 }, { rating: 3 }])
  })
})
