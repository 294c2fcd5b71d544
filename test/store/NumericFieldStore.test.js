import { flushPromises } from '../support/asyncControl'
import { HeadlessDevice } from '../support/HeadlessDevice'

let device
let preferencesStore
let fields

beforeEach(async () => {
  device = new HeadlessDevice()
  const rootStore = await device.launchApp()
  preferencesStore = rootStore.preferencesStore
  fields = rootStore.calculatorStore.fields
})

// An edit saves in the background, which must end before the next test's storage is cleared.
afterEach(flushPromises)

function enterTexts(field, texts) {
  texts.forEach(text => field.editText(text))
  field.commitEdit()
}

it('applies valid text with a decimal comma before the edit ends', () => {
  fields.saltPct.editText('2,5')

  expect(fields.saltPct.value).toBe(2.5)
})

it('neither clamps nor reports an out-of-range value before the edit ends', () => {
  fields.ballWeightG.editText('28')

  expect(fields.ballWeightG).toMatchObject({ draftText: '28', value: 250, error: null })
})

it.each([
  ['clamps to the maximum', ['9', '99'], 72, 'aboveMax'],
  ['clamps to the minimum', ['0'], 1, 'belowMin'],
  ['rounds to the resolution', ['7.4'], 7.5, null],
  ['reverts text that is not a number', ['abc'], 24, 'notANumber'],
  ['reverts a field that was cleared with the backspace key', ['2', ''], 24, null],
  ['reverts an empty field to the last value typed', ['1', '18', '1', ''], 18, null],
])('%s when the edit ends', (_, texts, value, error) => {
  enterTexts(fields.riseHours, texts)

  expect(fields.riseHours).toMatchObject({ draftText: null, value, error })
})

it('steps from the clamped value of an unfinished edit', () => {
  fields.pizzaCount.editText('30')

  fields.pizzaCount.stepBy(-1)

  expect(fields.pizzaCount).toMatchObject({ value: 19, error: null })
})

it('reports the limit when a step would pass it', () => {
  enterTexts(fields.pizzaCount, ['20'])

  fields.pizzaCount.stepBy(1)

  expect(fields.pizzaCount).toMatchObject({ value: 20, error: 'aboveMax' })
})

it.each([39, 71, 86])('keeps %i °F after ten unit switches and a restart', async temperatureF => {
  await preferencesStore.update({ tempUnit: 'F' })
  enterTexts(fields.roomTempC, [String(temperatureF)])

  for (const tempUnit of 'CFCFCFCFCF') await preferencesStore.update({ tempUnit })
  const { calculatorStore } = await device.launchApp()

  expect(calculatorStore.fields.roomTempC.value).toBe(temperatureF)
})
