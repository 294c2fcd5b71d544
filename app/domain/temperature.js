import { roundToDigits, roundToIncrement } from './number'

export const TEMP_UNITS = ['C', 'F']

const OVEN_DIAL_INCREMENT_F = 25

/** Converts to the displayed value: whole degrees Fahrenheit, or Celsius with one fraction digit. */
export function convertFromCelsius(temperatureC, tempUnit) {
  return tempUnit === 'F' ? Math.round((temperatureC * 9) / 5 + 32) : roundToDigits(temperatureC, 1)
}

/** The result is not rounded, so that converting it back returns `temperature`. */
export function convertToCelsius(temperature, tempUnit) {
  return tempUnit === 'F' ? ((temperature - 32) * 5) / 9 : temperature
}

export function convertToOvenSetting(temperatureC, tempUnit) {
  const temperature = convertFromCelsius(temperatureC, tempUnit)
  return tempUnit === 'F' ? roundToIncrement(temperature, OVEN_DIAL_INCREMENT_F) : temperature
}

/** Returns the unit of a device locale. Its `temperatureUnit` is null if the phone does not report one. */
export function getRegionTempUnit({ temperatureUnit, regionCode }) {
  const usesFahrenheit = temperatureUnit ? temperatureUnit === 'fahrenheit' : regionCode === 'US'
  return usesFahrenheit ? 'F' : 'C'
}
