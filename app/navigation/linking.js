import { createGuideState, createHomeState } from './states'

const URL_PREFIX = 'panetto://'
const REMINDER_PATH_PATTERN = /^\/?reminder\/([^/]+)\//

export function createReminderPath({ bakeId, stepIndex }) {
  return `reminder/${bakeId}/${stepIndex}`
}

/** Decides which screen a launch or a tapped reminder opens. Requires a loaded `bakeStore`. */
export function createLinking({ reminders, bakeStore }) {
  return {
    prefixes: [URL_PREFIX],

    getInitialURL() {
      const response = reminders.consumeInitialResponse()
      return URL_PREFIX + (response ? createReminderPath(response) : '')
    },

    subscribe(listener) {
      return reminders.addResponseListener(response => listener(URL_PREFIX + createReminderPath(response)))
    },

    // Guide opens at the current step. That is the reminder's step, unless the user has already passed it.
    getStateFromPath(path) {
      const { bake } = bakeStore
      const remindedBakeId = REMINDER_PATH_PATTERN.exec(path)?.[1]
      const opensGuide = remindedBakeId ? remindedBakeId === bake?.id : bake?.isGuideOpen
      return opensGuide ? createGuideState() : createHomeState()
    },

    // With no action, React Navigation resets the stack, which also closes sheets and leaves a browsed step.
    getActionFromState: () => undefined,
  }
}
