import { seedCalculator, seedPrefs } from '../../dev/seeds/seeds'
import { HeadlessDevice } from '../support/HeadlessDevice'
import { readStoredValue } from '../support/storedState'

let rootStore
let calculatorStore

beforeEach(async () => {
  rootStore = await new HeadlessDevice().launchApp({
    ...seedPrefs({ defaultYeastType: 'instant' }),
    ...seedCalculator('napoletana', { hydrationPct: 60, yeastType: 'fresh' }),
  })
  calculatorStore = rootStore.calculatorStore
})

describe('a dragged value', () => {
  beforeEach(() => {
    calculatorStore.fields.hydrationPct.dragTo(70)
  })

  it('applies before it is saved', async () => {
    await jest.advanceTimersByTimeAsync(499)

    expect(calculatorStore.settings.hydrationPct).toBe(70)
    expect(await readStoredValue('calcSettings')).toMatchObject({ hydrationPct: 60 })
  })

  it.each([
    ['after 500 ms', () => jest.advanceTimersByTimeAsync(500)],
    ['on release', () => calculatorStore.flushPendingSave()],
    ['when the app leaves the foreground', () => rootStore.leaveForeground()],
  ])('is saved %s', async (_, triggerSave) => {
    await triggerSave()

    expect(await readStoredValue('calcSettings')).toMatchObject({ hydrationPct: 70 })
  })
})

it('does not let an unfinished edit overwrite a preset', async () => {
  calculatorStore.fields.hydrationPct.editText('95')

  await calculatorStore.applyPreset({ hydrationPct: 62 })
  calculatorStore.commitEdits()

  expect(calculatorStore.settings.hydrationPct).toBe(62)
})

it('resets to generic mode with the default yeast type', async () => {
  await calculatorStore.resetToDefaults()

  expect(calculatorStore.settings).toMatchObject({ hydrationPct: 65, yeastType: 'instant', lastRecipeId: null })
})

it('applies a new default yeast type', async () => {
  await rootStore.setDefaultYeastType('active_dry')

  expect(await readStoredValue('calcSettings')).toMatchObject({ yeastType: 'active_dry' })
})
