import { calculateDough } from './dough'
import { scaleStepDurations } from './schedule'
import { isTimedStep } from './steps'

export const MAX_RATING = 5
export const MAX_NOTE_LENGTH = 500

/** Creates an active bake with its own snapshot of `recipe`, so that a catalog update cannot change it. */
export function createBake({ id, recipe, calcSettings, currentTimeMs }) {
  const { flourG, waterG, saltG, yeastG, oilG } = calculateDough(calcSettings, recipe.oilPct)
  const startedAt = new Date(currentTimeMs).toISOString()

  return {
    id,
    recipeId: recipe.id,
    recipeVersion: recipe.version,
    recipe: { ...recipe, steps: scaleStepDurations(recipe.steps, calcSettings.riseHours) },
    status: 'active',
    startedAt,
    finishedAt: null,
    currentStep: 0,
    stepsDone: [],
    stepReachedAt: startedAt,
    pizzaIndex: 0,
    isGuideOpen: true,
    inputs: { ...calcSettings, lastRecipeId: recipe.id },
    flourG,
    waterG,
    saltG,
    yeastG,
    oilG,
    rating: null,
    note: null,
  }
}

export function skipStep(bake, currentTimeMs) {
  return moveToStep(bake, bake.currentStep + 1, currentTimeMs)
}

export function completeStep(bake, currentTimeMs) {
  return skipStep(markCurrentStepDone(bake), currentTimeMs)
}

export function returnToStep(bake, stepIndex, currentTimeMs) {
  const stepsDone = bake.stepsDone.filter(doneIndex => doneIndex < stepIndex)
  return moveToStep({ ...bake, stepsDone }, stepIndex, currentTimeMs)
}

export function getCurrentStep(bake) {
  return bake.recipe.steps[bake.currentStep]
}

/** Returns undefined on the final step. */
export function getNextStep(bake) {
  return bake.recipe.steps[bake.currentStep + 1]
}

export function hasNextStep(bake) {
  return getNextStep(bake) !== undefined
}

/** True on a final, timed `bake` step, whose timer runs once per pizza. */
export function isBakingPizzas(bake) {
  const step = getCurrentStep(bake)
  return !hasNextStep(bake) && step.kind === 'bake' && isTimedStep(step)
}

export function hasNextPizza(bake) {
  return bake.pizzaIndex < bake.inputs.pizzaCount - 1
}

export function advancePizza(bake) {
  return { ...bake, pizzaIndex: bake.pizzaIndex + 1 }
}

/** Restores the position of `earlierBake`, and keeps the rating and note entered since. */
export function restorePosition(bake, earlierBake) {
  const { currentStep, stepsDone, stepReachedAt, pizzaIndex } = earlierBake
  return { ...bake, currentStep, stepsDone, stepReachedAt, pizzaIndex }
}

export function finishBake(bake, currentTimeMs) {
  return endBake(markCurrentStepDone(bake), 'done', currentTimeMs)
}

export function abandonBake(bake, currentTimeMs) {
  return endBake(bake, 'abandoned', currentTimeMs)
}

function endBake({ isGuideOpen, stepReachedAt, ...bake }, status, currentTimeMs) {
  return {
    ...bake,
    status,
    finishedAt: new Date(currentTimeMs).toISOString(),
    recipe: summarizeRecipe(bake.recipe),
    note: bake.note?.trim() || null,
  }
}

// The instructions are about 20 times the size of the rest of a bake, and History does not show them.
function summarizeRecipe({ title, flourName, imageUrl, translations }) {
  const de = { title: translations.de.title, flourName: translations.de.flourName }
  return { title, flourName, imageUrl, translations: { de } }
}

function markCurrentStepDone(bake) {
  return { ...bake, stepsDone: [...bake.stepsDone, bake.currentStep] }
}

function moveToStep(bake, stepIndex, currentTimeMs) {
  return { ...bake, currentStep: stepIndex, stepReachedAt: new Date(currentTimeMs).toISOString() }
}
