import { MINUTE_MS } from './duration'
import { getReadyStep, getRiseSteps, isTimedStep } from './steps'

const MIN_SCALABLE_DURATION_MIN = 10
const MAX_PROOF_SHARE = 0.75
const NIGHT_START_HOUR = 23
const NIGHT_END_HOUR = 6

/** Sums timer durations and, for untimed steps, working time. */
export function sumDurationsMin(steps) {
  return steps.reduce((totalMin, step) => totalMin + (step.durationMin ?? step.activeDurationMin ?? 0), 0)
}

/** Scales the last timed `bulk` and `proof` steps so that the rise steps add up to `riseHours`. */
export function scaleStepDurations(steps, riseHours) {
  const riseSteps = getRiseSteps(steps)
  const bulkStep = riseSteps.findLast(step => step.kind === 'bulk')
  const proofStep = riseSteps.findLast(step => step.kind === 'proof')
  const fixedDurationMin = sumDurationsMin(riseSteps.filter(step => step !== bulkStep && step !== proofStep))
  const scalableDurationMin = Math.max(MIN_SCALABLE_DURATION_MIN, Math.round(riseHours * 60) - fixedDurationMin)
  const proofDurationMin = getProofDurationMin(bulkStep, proofStep, scalableDurationMin)

  return steps.map(step => {
    if (step === bulkStep) return { ...step, durationMin: scalableDurationMin - proofDurationMin }
    if (step === proofStep) return { ...step, durationMin: proofDurationMin }
    return step
  })
}

function getProofDurationMin(bulkStep, proofStep, scalableDurationMin) {
  if (!proofStep) return 0
  if (!bulkStep) return scalableDurationMin
  return Math.min(proofStep.durationMin, Math.floor(MAX_PROOF_SHARE * scalableDurationMin))
}

/** Returns the real rise duration if the fixed steps do not fit into `riseHours`, else null. */
export function getOverrunDurationMin(steps, riseHours) {
  const riseDurationMin = sumDurationsMin(getRiseSteps(scaleStepDurations(steps, riseHours)))
  return riseDurationMin > Math.round(riseHours * 60) ? riseDurationMin : null
}

/**
 * Returns the start time of each step that follows a timer (`entries`), the first of those that falls at night
 * (`nightEntry`), and the time at which the dough is ready.
 */
export function buildSchedule(steps, startTimeMs) {
  const getStartTimeMs = step => startTimeMs + sumDurationsMin(steps.slice(0, step.index)) * MINUTE_MS
  const entries = steps
    .filter(step => step.index > 0 && isTimedStep(steps[step.index - 1]))
    .map(step => ({ step, startTimeMs: getStartTimeMs(step) }))

  return {
    entries,
    nightEntry: entries.find(entry => isAtNight(entry.startTimeMs)) ?? null,
    readyTimeMs: getStartTimeMs(getReadyStep(steps)),
  }
}

function isAtNight(timeMs) {
  const hour = new Date(timeMs).getHours()
  return hour >= NIGHT_START_HOUR || hour < NIGHT_END_HOUR
}
