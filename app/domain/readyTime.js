import { MINUTE_MS, SECOND_MS, truncateToMinute } from './duration'
import { sumDurationsMin } from './schedule'
import { getReadyStep } from './steps'
import { getRemainingSec } from './timer'

/** Estimates when the dough of an active bake is ready, to the minute. Returns null once it is. */
export function estimateReadyTimeMs(bake, timer, currentTimeMs) {
  const { steps } = bake.recipe
  const [currentStep, ...laterSteps] = steps.slice(bake.currentStep, getReadyStep(steps).index)
  if (!currentStep) return null

  const currentStepSec = timer ? getRemainingSec(timer, currentTimeMs) : sumDurationsMin([currentStep]) * 60
  const readyTimeMs = currentTimeMs + currentStepSec * SECOND_MS + sumDurationsMin(laterSteps) * MINUTE_MS
  return truncateToMinute(readyTimeMs)
}
