import { constant, constantFrom, integer, oneof } from 'fast-check'

import { createRecipeWithSteps, REFERENCE_SETTINGS } from '../support/domainFixtures'
import { FINAL_STEP_INDEX, PIZZA_COUNT } from './BakeModel'

// Short, so that random sequences reach its end. A rise time of 2 h scales the bulk step to 70 min.
const RECIPE = createRecipeWithSteps('mix rest:30 fold bulk:600 bake:20 stretch bake:5')
const SETTINGS = { ...REFERENCE_SETTINGS, pizzaCount: PIZZA_COUNT, riseHours: 2 }

// An action is `{ name, isAvailable?(model), run(model, system) }`, where `system` is `{ device, rootStore }`.

const hasTimer = model => model.timerStatus !== null
const hasNextStep = model => model.position?.stepIndex < FINAL_STEP_INDEX
const isOnFinalStep = model => model.position?.stepIndex === FINAL_STEP_INDEX

/** Calls the method `name` of both the model and `BakeStore`. */
function createBakeAction(name, { isAvailable, getArguments = () => [] } = {}) {
  return {
    name,
    isAvailable,
    async run(model, { rootStore }) {
      await rootStore.bakeStore[name](...getArguments(model))
      model[name]()
    },
  }
}

function createLeaveStepAction(name) {
  return createBakeAction(name, { isAvailable: hasNextStep, getArguments: model => [model.position.stepIndex] })
}

function createReturnAction(stepIndex) {
  return {
    name: `returnToStep(${stepIndex})`,
    isAvailable: model => stepIndex < model.position?.stepIndex,
    async run(model, { rootStore }) {
      await rootStore.bakeStore.returnToStep(stepIndex)
      model.returnToStep(stepIndex)
    },
  }
}

function createEndAction(name, status, isAvailable) {
  return {
    name,
    isAvailable,
    async run(model, { rootStore }) {
      // History has no defined order for bakes that end in the same millisecond.
      advanceClock(model, 1)
      await rootStore.bakeStore[name]()
      model.endBake(status)
    },
  }
}

function createTimeAction(durationMs) {
  return { name: `advanceTime(${durationMs})`, run: model => advanceClock(model, durationMs) }
}

function advanceClock(model, durationMs) {
  model.advanceTime(durationMs)
  jest.setSystemTime(model.currentTimeMs)
}

/** The permission changes in the system settings, while the app is in the background. */
function createPermissionAction(permissionStatus) {
  return {
    name: `setPermission(${permissionStatus})`,
    async run(model, { device, rootStore }) {
      await rootStore.leaveForeground()
      device.reminders.permissionStatus = permissionStatus
      await rootStore.enterForeground()
      model.permissionStatus = permissionStatus
    },
  }
}

function createNotificationsAction(isEnabled) {
  return {
    name: `setNotificationsEnabled(${isEnabled})`,
    async run(model, { rootStore }) {
      await rootStore.setNotificationsEnabled(isEnabled)
      model.setNotificationsEnabled(isEnabled)
    },
  }
}

const START_TIMER = {
  name: 'startTimer',
  isAvailable: hasTimer,
  async run(model, { rootStore }) {
    await rootStore.startTimer()
    model.startTimer()
  },
}

const EXTEND_TIMER = {
  name: 'extendTimer',
  isAvailable: hasTimer,
  async run(model, { rootStore }) {
    await rootStore.bakeStore.extendTimer(5)
    model.extendTimer(300_000)
  },
}

const ADVANCE_PIZZA = createBakeAction('advancePizza', {
  isAvailable: model => isOnFinalStep(model) && model.position.pizzaIndex < PIZZA_COUNT - 1,
})

const ENTER_FOREGROUND = { name: 'enterForeground', run: (_, { rootStore }) => rootStore.enterForeground() }

const RESTART_APP = {
  name: 'restartApp',
  async run(model, system) {
    system.rootStore = await system.device.launchApp()
    await system.rootStore.historyStore.loadAll()
    model.undoPosition = null
  },
}

// Fractions of a second, the last 2 s and the exact end of a timer or an idle reminder, and a whole day.
const DURATIONS_MS = [1, 400, 61_500, 299_000, 300_000, 599_000, 600_000, 1_799_000, 1_800_000, 86_400_000]

const WEIGHTED_ACTIONS = [
  [8, constant(createBakeAction('startBake', { getArguments: () => [RECIPE, SETTINGS] }))],
  [10, constant(createLeaveStepAction('completeStep'))],
  [4, constant(createLeaveStepAction('skipStep'))],
  [2, integer({ min: 0, max: FINAL_STEP_INDEX - 1 }).map(createReturnAction)],
  [4, constant(createBakeAction('undo'))],
  [4, constant(ADVANCE_PIZZA)],
  [10, constant(START_TIMER)],
  [5, constant(createBakeAction('pauseTimer', { isAvailable: hasTimer }))],
  [5, constant(EXTEND_TIMER)],
  [1, constant(createEndAction('abandonBake', 'abandoned', model => model.position !== null))],
  [3, constant(createEndAction('finishBake', 'done', isOnFinalStep))],
  [10, constantFrom(...DURATIONS_MS).map(createTimeAction)],
  [2, constantFrom('granted', 'inexact', 'denied').map(createPermissionAction)],
  [2, constant(createNotificationsAction(true))],
  [1, constant(createNotificationsAction(false))],
  [2, constant(ENTER_FOREGROUND)],
  [4, constant(RESTART_APP)],
]

export const actionArbitrary = oneof(...WEIGHTED_ACTIONS.map(([weight, arbitrary]) => ({ weight, arbitrary })))
