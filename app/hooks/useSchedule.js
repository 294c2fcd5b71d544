import { useRootStore } from '../context/StoreContext'
import { buildSchedule, scaleStepDurations } from '../domain/schedule'

/** Returns the schedule of `recipe` at the calculator's rise time if it starts now. Requires an observer component. */
export function useSchedule(recipe) {
  const { calculatorStore, clockStore } = useRootStore()
  const steps = scaleStepDurations(recipe.steps, calculatorStore.settings.riseHours)
  return { ...buildSchedule(steps, clockStore.currentMinuteMs), currentTimeMs: clockStore.currentMinuteMs }
}
