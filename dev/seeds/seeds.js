// Builders of stored app states. Each returns storage entries, `{ [key]: text }`, which can be merged.
import { GENERIC_RECIPE } from '../../app/catalog/genericRecipe'
import { normalizeRecipe } from '../../app/catalog/normalizeRecipe'
import { abandonBake, completeStep, createBake, finishBake } from '../../app/domain/bake'
import { createDefaultSettings, getRecipeDefaults } from '../../app/domain/calcSettings'
import { DAY_MS, SECOND_MS } from '../../app/domain/duration'
import { getHistoryKey, serializeValue, STORAGE_KEYS } from '../../app/domain/storageFormat'
import { createTimer, pauseTimer, startTimer } from '../../app/domain/timer'
import { SERVER_RECIPES } from './serverRecipes'

/** Saturday, 9:41 in Berlin. */
export const SEED_TIME_MS = Date.parse('2027-01-09T08:41:00.000Z')

function getRecipe(recipeId) {
  return recipeId === null ? GENERIC_RECIPE : normalizeRecipe(SERVER_RECIPES.find(({ id }) => id === recipeId))
}

function createInputs(recipe, inputs) {
  return { ...createDefaultSettings('fresh'), ...getRecipeDefaults(recipe), lastRecipeId: recipe.id, ...inputs }
}

function createUuid(serialNumber) {
  return `00000000-0000-4000-8000-${String(serialNumber).padStart(12, '0')}`
}

function createBakeAtStep({ serialNumber, recipe, inputs, stepIndex, currentTimeMs }) {
  const calcSettings = createInputs(recipe, inputs)
  let bake = createBake({ id: createUuid(serialNumber), recipe, calcSettings, currentTimeMs })
  while (bake.currentStep < stepIndex) bake = completeStep(bake, currentTimeMs)
  return bake
}

export function seedPrefs(changes) {
  const prefs = {
    tempUnit: 'C',
    defaultYeastType: 'fresh',
    notificationsEnabled: true,
    analyticsEnabled: true,
    installId: createUuid(0),
  }
  return { [STORAGE_KEYS.prefs]: serializeValue({ ...prefs, ...changes }) }
}

export function seedCalculator(recipeId, inputs) {
  return { [STORAGE_KEYS.calcSettings]: serializeValue(createInputs(getRecipe(recipeId), inputs)) }
}

/** Without `remainingSec` the timer is idle. A negative `remainingSec` has expired by `SEED_TIME_MS`. */
export function seedActiveBake({
  recipeId = 'napoletana',
  inputs,
  stepIndex = 0,
  remainingSec,
  isPaused,
  ...fields
} = {}) {
  const recipe = getRecipe(recipeId)
  const bake = {
    ...createBakeAtStep({ serialNumber: 1, recipe, inputs, stepIndex, currentTimeMs: SEED_TIME_MS }),
    ...fields,
  }
  let timer = createTimer(bake)
  if (remainingSec !== undefined)
    timer = startTimer(timer, SEED_TIME_MS - (timer.durationSec - remainingSec) * SECOND_MS)
  if (isPaused) timer = pauseTimer(timer, SEED_TIME_MS)

  return {
    [STORAGE_KEYS.activeBake]: serializeValue(bake),
    ...(timer && { [STORAGE_KEYS.timerState]: serializeValue(timer) }),
  }
}

/** @param {{ recipeId?, inputs?, daysAgo?, isAbandoned?, rating?, note? }[]} descriptions */
export function seedHistory(descriptions) {
  const bakes = descriptions.map(({ recipeId = 'napoletana', inputs, daysAgo = 1, isAbandoned, ...fields }, index) => {
    const recipe = getRecipe(recipeId)
    const finishedAtMs = SEED_TIME_MS - daysAgo * DAY_MS
    const stepIndex = recipe.steps.length - 1
    const currentTimeMs = finishedAtMs - DAY_MS
    const bake = createBakeAtStep({ serialNumber: index + 2, recipe, inputs, stepIndex, currentTimeMs })
    return (isAbandoned ? abandonBake : finishBake)({ ...bake, ...fields }, finishedAtMs)
  })
  return Object.fromEntries(bakes.map(bake => [getHistoryKey(bake), serializeValue(bake)]))
}

/** One rated bake a day, cycling through all recipes. Every other bake has a note. */
export function seedLongHistory(bakeCount) {
  return seedHistory(
    Array.from({ length: bakeCount }, (_, index) => ({
      recipeId: SERVER_RECIPES[index % SERVER_RECIPES.length].id,
      daysAgo: index + 1,
      rating: (index % 5) + 1,
      note:
        index % 2 === 0 ? 'Good rim, but the base was a little pale. Put the tray one shelf lower next time.' : null,
    })),
  )
}
