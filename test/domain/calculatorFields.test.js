import {
  convertToDisplayValue,
  convertToStoredValue,
  getFieldRule,
  getInputError,
} from '../../app/domain/calculatorFields'

describe('convertToStoredValue', () => {
  it.each([
    ['pizzaCount', 1, 20],
    ['ballWeightG', 150, 400],
    ['hydrationPct', 50, 85],
    ['saltPct', 1.5, 3.5],
    ['roomTempC', 4, 30],
    ['riseHours', 1, 72],
  ])('clamps %s to %d–%d', (field, min, max) => {
    expect([-5, 999].map(value => convertToStoredValue(field, value, 'C'))).toEqual([min, max])
  })

  it.each([
    ['pizzaCount', 2.5, 3],
    ['ballWeightG', 283, 283],
    ['hydrationPct', 62.55, 62.6],
    ['saltPct', 2.7 + 0.1, 2.8],
    ['saltPct', 2.75, 2.75],
    ['roomTempC', 20.15, 20.2],
    ['roomTempC', 20.25, 20.3],
    ['riseHours', 8.5, 8.5],
    ['riseHours', 8.2, 8],
  ])('rounds %s from %d to %d', (field, displayValue, expectedValue) => {
    expect(convertToStoredValue(field, displayValue, 'C')).toBe(expectedValue)
  })

  it.each([
    ['roomTempC', 20],
    ['hydrationPct', 68],
  ])('stores a %s of 68 as %d while the unit is °F', (field, expectedValue) => {
    expect(convertToStoredValue(field, 68, 'F')).toBe(expectedValue)
  })

  it('round-trips every whole °F from 39 to 86', () => {
    const temperaturesF = Array.from({ length: 48 }, (_, index) => 39 + index)

    const storedValues = temperaturesF.map(value => convertToStoredValue('roomTempC', value, 'F'))

    expect(storedValues.map(value => convertToDisplayValue('roomTempC', value, 'F'))).toEqual(temperaturesF)
  })
})

describe('getInputError', () => {
  it.each([
    [null, 'C', 'notANumber'],
    [3.9, 'C', 'belowMin'],
    [4, 'C', null],
    [30, 'C', null],
    [31, 'C', 'aboveMax'],
    [38, 'F', 'belowMin'],
    [39, 'F', null],
    [86, 'F', null],
    [87, 'F', 'aboveMax'],
  ])('classifies a room temperature of %p °%s as %p', (displayValue, tempUnit, expectedError) => {
    expect(getInputError(displayValue, getFieldRule('roomTempC', tempUnit))).toBe(expectedError)
  })
})
