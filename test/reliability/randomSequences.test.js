import { assert, asyncModelRun, asyncProperty, commands, constantFrom } from 'fast-check'

import { SEED_TIME_MS } from '../../dev/seeds/seeds'
import { flushPromises } from '../support/asyncControl'
import { HeadlessDevice } from '../support/HeadlessDevice'
import { actionArbitrary } from './bakeActions'
import { BakeModel } from './BakeModel'

/** `<action>:<timer status before it>`. Each must occur at least `MIN_TRANSITION_COUNT` times. */
const REQUIRED_TRANSITIONS = [
  'startTimer:paused',
  'pauseTimer:expired',
  'extendTimer:paused',
  'extendTimer:expired',
  'completeStep:expired',
  'skipStep:running',
  'advancePizza:expired',
  'finishBake:running',
  'abandonBake:running',
  'restartApp:paused',
  'restartApp:expired',
]
const MIN_TRANSITION_COUNT = 10

function getActualState({ device, rootStore: { bakeStore, historyStore } }) {
  const { bake, timerStatus, remainingSec, undoState } = bakeStore
  return {
    position: bake && [bake.currentStep, bake.pizzaIndex, bake.stepsDone],
    timerStatus,
    remainingSec,
    canUndo: undoState !== null,
    history: historyStore.bakes.map(({ status, stepsDone }) => ({ status, stepsDone })),
    bakeIdCount: new Set([bake, ...historyStore.bakes].filter(Boolean).map(({ id }) => id)).size,
    pendingReminders: device.reminders.pendingReminders.map(({ bakeId, stepIndex, endsAt }) => ({
      stepIndex,
      dueAtMs: Date.parse(endsAt),
      isOfActiveBake: bakeId === bake?.id,
    })),
  }
}

function getExpectedState({ position, timerStatus, remainingSec, undoPosition, history, pendingReminders }) {
  return {
    position: position && [position.stepIndex, position.pizzaIndex, position.stepsDone],
    timerStatus,
    remainingSec,
    canUndo: undoPosition !== null,
    history,
    bakeIdCount: history.length + (position ? 1 : 0),
    pendingReminders: pendingReminders.map(reminder => ({ ...reminder, isOfActiveBake: true })),
  }
}

function createCommand(action, transitionCounts) {
  return {
    check: model => action.isAvailable?.(model) ?? true,
    async run(model, system) {
      const transition = `${action.name}:${model.timerStatus}`
      transitionCounts[transition] = (transitionCounts[transition] ?? 0) + 1
      await action.run(model, system)
      expect(getActualState(system)).toEqual(getExpectedState(model))
    },
    toString: () => action.name,
  }
}

async function runSequence(sequence, promptAnswer) {
  // Ends the previous sequence's background writes, and frees the values that the AsyncStorage mock has recorded.
  await flushPromises()
  jest.clearAllMocks()
  jest.setSystemTime(SEED_TIME_MS)

  const model = new BakeModel({ currentTimeMs: SEED_TIME_MS, promptAnswer })
  const device = new HeadlessDevice()
  Object.assign(device.reminders, { permissionStatus: 'undetermined', promptAnswer })
  const rootStore = await device.launchApp({})
  await asyncModelRun(() => ({ model, real: { device, rootStore } }), sequence)
}

it('matches the model of bake, timer, history and reminder after each action of 1,000 random sequences', async () => {
  const transitionCounts = {}
  const commandArbitrary = actionArbitrary.map(action => createCommand(action, transitionCounts))
  const sequenceArbitrary = commands([commandArbitrary], { maxCommands: 80, size: 'max' })

  await assert(asyncProperty(sequenceArbitrary, constantFrom('granted', 'denied'), runSequence), {
    numRuns: 1000,
    seed: 1,
  })

  const rareTransitions = REQUIRED_TRANSITIONS.filter(name => (transitionCounts[name] ?? 0) < MIN_TRANSITION_COUNT)
  expect(rareTransitions).toEqual([])
})
