import { FIELD_RULES } from './calculatorFields'
import { TEMP_UNITS } from './temperature'
import { YEAST_TYPES } from './yeast'

// Shape checks for values read from storage. A check may also throw for an invalid value.

const isString = value => typeof value === 'string'
const isOptionalString = value => value === null || isString(value)
const isBoolean = value => typeof value === 'boolean'
const isTimestamp = value => isString(value) && Number.isFinite(Date.parse(value))

export function isValidPrefs(prefs) {
  return (
    TEMP_UNITS.includes(prefs.tempUnit) &&
    YEAST_TYPES.includes(prefs.defaultYeastType) &&
    isBoolean(prefs.notificationsEnabled) &&
    isBoolean(prefs.analyticsEnabled) &&
    isString(prefs.installId)
  )
}

export function isValidCalcSettings(settings) {
  return (
    Object.entries(FIELD_RULES).every(
      ([field, { min, max }]) => Number.isFinite(settings[field]) && settings[field] >= min && settings[field] <= max,
    ) &&
    YEAST_TYPES.includes(settings.yeastType) &&
    isOptionalString(settings.lastRecipeId)
  )
}

function isValidBake(bake) {
  return (
    [bake.id, bake.recipe.title, bake.recipe.translations.de.title].every(isString) &&
    [bake.note, bake.recipe.imageUrl].every(isOptionalString) &&
    [bake.flourG, bake.waterG, bake.saltG, bake.yeastG, bake.oilG, bake.rating ?? 0].every(Number.isFinite) &&
    isValidCalcSettings(bake.inputs)
  )
}

function isValidStep(step, index) {
  return step.index === index && [step.kind, step.title, step.text, step.translations.de.title].every(isString)
}

export function isValidActiveBake(bake) {
  return (
    isValidBake(bake) &&
    bake.status === 'active' &&
    bake.recipe.steps.every(isValidStep) &&
    [bake.currentStep, bake.pizzaIndex, ...bake.stepsDone].every(Number.isInteger) &&
    bake.currentStep in bake.recipe.steps &&
    isTimestamp(bake.stepReachedAt)
  )
}

export function isValidEndedBake(bake) {
  return isValidBake(bake) && ['done', 'abandoned'].includes(bake.status) && isTimestamp(bake.finishedAt)
}

export function isValidTimer(timer) {
  const isValidByState = { idle: true, running: isTimestamp(timer.endsAt), paused: timer.pausedRemainingSec > 0 }
  return timer.durationSec > 0 && isValidByState[timer.state] === true
}

export function isValidEventQueue(queue) {
  return queue.events.every(event => isString(event.installId) && isString(event.name))
}
