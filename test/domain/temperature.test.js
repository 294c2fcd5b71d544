import { convertToOvenSetting, getRegionTempUnit } from '../../app/domain/temperature'

it.each([
  [275, 275, 'C'],
  [250, 475, 'F'],
  [260, 500, 'F'],
  [275, 525, 'F'],
])('converts %d °C to the oven setting %d °%s', (temperatureC, expectedSetting, tempUnit) => {
  expect(convertToOvenSetting(temperatureC, tempUnit)).toBe(expectedSetting)
})

it.each([
  ['F', 'fahrenheit', 'DE'],
  ['C', 'celsius', 'US'],
  ['F', null, 'US'],
  ['C', null, 'GB'],
  ['C', null, null],
])('selects °%s for temperatureUnit %p in region %p', (expectedUnit, temperatureUnit, regionCode) => {
  expect(getRegionTempUnit({ temperatureUnit, regionCode })).toBe(expectedUnit)
})
