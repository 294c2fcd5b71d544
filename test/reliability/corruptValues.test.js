import { flushPromises } from '../support/asyncControl'
import { HeadlessDevice } from '../support/HeadlessDevice'
import { readAllEntries } from '../support/storedState'
import { STORED_ENTRIES } from './storedEntries'

const [LATEST_BAKE_KEY, OLDER_BAKE_KEY] = Object.keys(STORED_ENTRIES).filter(key => key.startsWith('bake:'))

const INTACT_STATE = {
  tempUnit: 'F',
  pizzaCount: 6,
  currentStep: 3,
  timerStatus: 'running',
  latestRating: 5,
  ratings: [5, 3],
  corruptBakeCount: 0,
  hasCorruptValue: false,
}

let device

beforeEach(() => {
  device = new HeadlessDevice()
})

async function readState({ preferencesStore, calculatorStore, bakeStore, historyStore, hasCorruptValue }) {
  const latestRating = historyStore.bakes[0]?.rating
  await historyStore.loadAll()
  return {
    tempUnit: preferencesStore.prefs.tempUnit,
    pizzaCount: calculatorStore.settings.pizzaCount,
    currentStep: bakeStore.bake?.currentStep ?? null,
    timerStatus: bakeStore.timerStatus,
    latestRating,
    ratings: historyStore.bakes.map(({ rating }) => rating),
    corruptBakeCount: historyStore.corruptBakeCount,
    hasCorruptValue,
  }
}

describe.each([
  ['truncated JSON', text => text.slice(0, text.length / 2)],
  ['a wrong shape', () => '{"schemaVersion":1,"items":[]}'],
  ['JSON null', () => 'null'],
  ['an unknown schemaVersion', text => text.replace('"schemaVersion":1', '"schemaVersion":2')],
])('%s', (_, corruptText) => {
  describe.each([
    ['prefs', { tempUnit: 'C', hasCorruptValue: true }],
    ['calcSettings', { pizzaCount: 4, hasCorruptValue: true }],
    ['activeBake', { currentStep: null, timerStatus: null, hasCorruptValue: true }],
    ['timerState', { timerStatus: 'idle', hasCorruptValue: true }],
    ['eventQueue', {}],
    [LATEST_BAKE_KEY, { latestRating: 3, ratings: [3], corruptBakeCount: 1 }],
    [OLDER_BAKE_KEY, { ratings: [5], corruptBakeCount: 1 }],
  ])('under %s', (key, expectedChanges) => {
    const entries = { ...STORED_ENTRIES, [key]: corruptText(STORED_ENTRIES[key]) }

    it('affects only that value', async () => {
      const rootStore = await device.launchApp(entries)

      expect(await readState(rootStore)).toEqual({ ...INTACT_STATE, ...expectedChanges })
    })

    it('is still stored after a launch, as is every other key', async () => {
      await device.launchApp(entries)
      await flushPromises()

      const storedEntries = await readAllEntries()
      expect(storedEntries[key]).toBe(entries[key])
      expect(Object.keys(storedEntries)).toEqual(Object.keys(entries))
    })
  })
})

it('sends no statistics while corrupt preferences may hold an opt-out', async () => {
  const { analytics } = await device.launchApp({ ...STORED_ENTRIES, prefs: '{' })

  await analytics.track('recipe_opened')
  await flushPromises()

  expect(device.apiClient.postEvents).not.toHaveBeenCalled()
})

it('replaces only the corrupt value once the user has acknowledged it', async () => {
  const rootStore = await device.launchApp({ ...STORED_ENTRIES, calcSettings: '{' })

  await rootStore.discardCorruptValues()

  expect(await readState(await device.launchApp())).toEqual({ ...INTACT_STATE, pizzaCount: 4 })
})
