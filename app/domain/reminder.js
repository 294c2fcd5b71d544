import { getCurrentStep, getNextStep, hasNextStep } from './bake'
import { MINUTE_MS } from './duration'

const IDLE_REMINDER_DELAY_MS = 10 * MINUTE_MS
const ANNOUNCED_STEP_KINDS = ['fold', 'ball', 'stretch', 'bake']

/** Returns what follows the current step's timer: 'fold', 'ball', 'stretch', 'bake', 'nextStep' or 'checkPizza'. */
export function getUpcomingStage(bake) {
  if (!hasNextStep(bake)) return 'checkPizza'
  const { kind } = getNextStep(bake)
  return ANNOUNCED_STEP_KINDS.includes(kind) ? kind : 'nextStep'
}

/** Returns the one reminder that `timer` calls for, or null. `announcedStep` is the step that its text names. */
export function planReminder(bake, timer) {
  if (timer.state === 'running') {
    const announcedStep = getNextStep(bake) ?? getCurrentStep(bake)
    return { stage: getUpcomingStage(bake), dueAt: timer.endsAt, announcedStep }
  }
  if (timer.state === 'idle' && hasNextStep(bake)) {
    const dueAt = new Date(Date.parse(bake.stepReachedAt) + IDLE_REMINDER_DELAY_MS).toISOString()
    return { stage: 'timerIdle', dueAt, announcedStep: getCurrentStep(bake) }
  }
  return null
}
