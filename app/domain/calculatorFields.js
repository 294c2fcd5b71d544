import { clamp, roundToIncrement } from './number'
import { convertFromCelsius, convertToCelsius } from './temperature'

/** `step` is the increment of a stepper or slider; `resolution` is the increment of a typed value. */
export const FIELD_RULES = {
  pizzaCount: { min: 1, max: 20, step: 1, resolution: 1, unit: '' },
  ballWeightG: { min: 150, max: 400, step: 5, resolution: 1, unit: 'g' },
  hydrationPct: { min: 50, max: 85, step: 1, resolution: 0.1, unit: '%' },
  saltPct: { min: 1.5, max: 3.5, step: 0.1, resolution: 0.01, unit: '%' },
  roomTempC: { min: 4, max: 30, step: 1, resolution: 0.1, unit: '°C' },
  riseHours: { min: 1, max: 72, step: 1, resolution: 0.5, unit: 'h' },
}

const ROOM_TEMP_F_RULE = { min: 39, max: 86, step: 1, resolution: 1, unit: '°F' }

/** Returns the rule of `field` in its displayed unit. */
export function getFieldRule(field, tempUnit) {
  return field === 'roomTempC' && tempUnit === 'F' ? ROOM_TEMP_F_RULE : FIELD_RULES[field]
}

export function convertToDisplayValue(field, storedValue, tempUnit) {
  return field === 'roomTempC' ? convertFromCelsius(storedValue, tempUnit) : storedValue
}

/** Rounds `displayValue` to the field's resolution, converts it to the stored unit and clamps it. */
export function convertToStoredValue(field, displayValue, tempUnit) {
  const roundedValue = roundToIncrement(displayValue, getFieldRule(field, tempUnit).resolution)
  const storedValue = field === 'roomTempC' ? convertToCelsius(roundedValue, tempUnit) : roundedValue
  return clamp(storedValue, FIELD_RULES[field].min, FIELD_RULES[field].max)
}

/** Returns 'notANumber', 'belowMin', 'aboveMax', or null if `displayValue` is valid. */
export function getInputError(displayValue, rule) {
  if (displayValue === null) return 'notANumber'
  if (displayValue < rule.min) return 'belowMin'
  if (displayValue > rule.max) return 'aboveMax'
  return null
}
