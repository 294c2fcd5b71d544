import { getCurrentStep, isBakingPizzas } from './bake'
import { SECOND_MS } from './duration'
import { isFermentationStep, isTimedStep } from './steps'

// Every transition returns its argument unchanged if it does not apply to the timer's status.

/** Returns the idle timer of the bake's current step, or null if that step is untimed. */
export function createTimer(bake) {
  const step = getCurrentStep(bake)
  if (!isTimedStep(step)) return null

  return {
    bakeId: bake.id,
    stepIndex: bake.currentStep,
    pizzaIndex: bake.pizzaIndex,
    state: 'idle',
    durationSec: step.durationMin * 60,
    endsAt: null,
    pausedRemainingSec: null,
    notificationId: null,
  }
}

export function isTimerOfCurrentStep(timer, bake) {
  return timer.bakeId === bake.id && timer.stepIndex === bake.currentStep && timer.pizzaIndex === bake.pizzaIndex
}

export function getRemainingSec(timer, currentTimeMs) {
  if (timer.state === 'idle') return timer.durationSec
  if (timer.state === 'paused') return timer.pausedRemainingSec
  return Math.max(0, Math.ceil((Date.parse(timer.endsAt) - currentTimeMs) / SECOND_MS))
}

/** Returns 'idle', 'running', 'paused' or 'expired'. Expiry is derived from `endsAt` and never stored. */
export function getTimerStatus(timer, currentTimeMs) {
  return getRemainingSec(timer, currentTimeMs) === 0 ? 'expired' : timer.state
}

/** Starts an idle timer or resumes a paused one. */
export function startTimer(timer, currentTimeMs) {
  if (timer.state === 'running') return timer
  return runTimerFor(timer, getRemainingSec(timer, currentTimeMs), currentTimeMs)
}

export function pauseTimer(timer, currentTimeMs) {
  if (getTimerStatus(timer, currentTimeMs) !== 'running') return timer
  const pausedRemainingSec = getRemainingSec(timer, currentTimeMs)
  return { ...timer, state: 'paused', endsAt: null, pausedRemainingSec, notificationId: null }
}

/** Returns the extensions that the current step's timer offers, in minutes. */
export function getExtensionOptionsMin(bake, timerStatus) {
  if (timerStatus === 'idle') return []
  if (isBakingPizzas(bake)) return [1, 5]
  return timerStatus === 'expired' && isFermentationStep(bake.recipe.steps, getCurrentStep(bake)) ? [5, 30] : [5]
}

/** Adds time to a started timer. An expired timer runs again from `currentTimeMs`. */
export function extendTimer(timer, extensionMin, currentTimeMs) {
  if (timer.state === 'idle') return timer

  const extendedTimer = { ...timer, durationSec: timer.durationSec + extensionMin * 60 }
  const remainingSec = getRemainingSec(timer, currentTimeMs) + extensionMin * 60
  if (timer.state === 'paused') return { ...extendedTimer, pausedRemainingSec: remainingSec }
  return runTimerFor(extendedTimer, remainingSec, currentTimeMs)
}

// `endsAt` is a whole second, so that the countdown reaches 0:00 on the same tick as the reminder is delivered.
function runTimerFor(timer, remainingSec, currentTimeMs) {
  const endsAt = new Date((Math.floor(currentTimeMs / SECOND_MS) + remainingSec) * SECOND_MS).toISOString()
  return { ...timer, state: 'running', endsAt, pausedRemainingSec: null, notificationId: null }
}
