import { GENERIC_RECIPE } from '../../app/catalog/genericRecipe'
import { STEP } from '../../dev/seeds/napoletanaSteps'
import { seedActiveBake, seedHistory, seedPrefs } from '../../dev/seeds/seeds'
import { flushPromises } from '../support/asyncControl'
import { HeadlessDevice } from '../support/HeadlessDevice'

const RUNNING_REST_ENTRIES = seedActiveBake({ stepIndex: STEP.rest, remainingSec: 1200 })

const NO_BAKE = { bake: null, timer: null, reminders: [], history: [] }
const NEW_BAKE = { ...NO_BAKE, bake: 'Basic dough, step 0' }
const FOLD = { ...NO_BAKE, bake: 'Napoletana, step 4' }
const IDLE_REST = { ...NO_BAKE, bake: 'Napoletana, step 3', timer: 'idle, 1800 s', reminders: ['step 3 in 600 s'] }
const RUNNING_REST = { ...IDLE_REST, timer: 'running, 1200 s', reminders: ['step 3 in 1200 s'] }
const ABANDONED = { ...NO_BAKE, history: ['abandoned'] }

async function relaunchAndReadState(device) {
  device.storageFaults.reset()
  const { bakeStore, historyStore } = await device.launchApp()
  await historyStore.loadAll()
  return {
    bake: bakeStore.bake && `${bakeStore.bake.recipe.title}, step ${bakeStore.bake.currentStep}`,
    timer: bakeStore.timer && `${bakeStore.timerStatus}, ${bakeStore.remainingSec} s`,
    reminders: device.reminders.pendingReminders.map(
      ({ stepIndex, endsAt }) => `step ${stepIndex} in ${(Date.parse(endsAt) - Date.now()) / 1000} s`,
    ),
    history: historyStore.bakes.map(({ status }) => status),
  }
}

/** Kills `act` after 0, 1, 2, … writes until it completes. Returns the distinct states that a relaunch finds. */
async function collectStatesAfterKills({ entries, arrange, act }) {
  const statesByJson = new Map()
  let hasKilled = true
  for (let writeCount = 0; hasKilled; writeCount += 1) {
    const device = new HeadlessDevice()
    const rootStore = await device.launchApp({ ...seedPrefs(), ...entries })
    await arrange?.(rootStore)

    device.storageFaults.writeCountUntilKill = writeCount
    act(rootStore)
    await flushPromises()
    hasKilled = device.storageFaults.hasKilled

    const state = await relaunchAndReadState(device)
    statesByJson.set(JSON.stringify(state), state)
  }
  return [...statesByJson.values()]
}

function startBasicDough({ bakeStore, calculatorStore }) {
  return bakeStore.startBake(GENERIC_RECIPE, calculatorStore.settings)
}

describe('a kill between any two storage writes', () => {
  it('of starting a bake leaves no bake or the whole bake', async () => {
    const states = await collectStatesAfterKills({ act: startBasicDough })

    expect(states).toEqual([NO_BAKE, NEW_BAKE])
  })

  it('of starting a timer leaves it idle or running', async () => {
    const states = await collectStatesAfterKills({
      entries: seedActiveBake({ stepIndex: STEP.rest }),
      act: rootStore => rootStore.startTimer(),
    })

    expect(states).toEqual([IDLE_REST, { ...IDLE_REST, timer: 'running, 1800 s', reminders: ['step 3 in 1800 s'] }])
  })

  it('of Next leaves either step with its own timer', async () => {
    const states = await collectStatesAfterKills({
      entries: seedActiveBake({ stepIndex: STEP.proof, remainingSec: 60 }),
      act: ({ bakeStore }) => bakeStore.completeStep(STEP.proof),
    })

    expect(states).toEqual([
      { bake: 'Napoletana, step 7', timer: 'running, 60 s', reminders: ['step 7 in 60 s'], history: [] },
      { bake: 'Napoletana, step 8', timer: 'idle, 2700 s', reminders: ['step 8 in 600 s'], history: [] },
    ])
  })

  it('of Undo never restores the step without its running timer', async () => {
    const states = await collectStatesAfterKills({
      entries: RUNNING_REST_ENTRIES,
      arrange: ({ bakeStore }) => bakeStore.completeStep(STEP.rest),
      act: ({ bakeStore }) => bakeStore.undo(),
    })

    expect(states).toEqual([FOLD, RUNNING_REST])
  })

  it('of going back never restores a timer that an earlier kill left in storage', async () => {
    const states = await collectStatesAfterKills({
      entries: { ...RUNNING_REST_ENTRIES, ...seedActiveBake({ stepIndex: STEP.fold }) },
      act: ({ bakeStore }) => bakeStore.returnToStep(STEP.rest),
    })

    expect(states).toEqual([FOLD, IDLE_REST])
  })

  it('of finishing leaves the bake either active or in history', async () => {
    const states = await collectStatesAfterKills({
      entries: seedActiveBake({ stepIndex: STEP.bake, remainingSec: 60 }),
      act: ({ bakeStore }) => bakeStore.finishBake(),
    })

    expect(states).toEqual([
      { bake: 'Napoletana, step 11', timer: 'running, 60 s', reminders: ['step 11 in 60 s'], history: [] },
      { ...NO_BAKE, history: ['done'] },
    ])
  })

  it('of abandoning leaves the bake either active or in history', async () => {
    const states = await collectStatesAfterKills({
      entries: RUNNING_REST_ENTRIES,
      act: ({ bakeStore }) => bakeStore.abandonBake(),
    })

    expect(states).toEqual([RUNNING_REST, ABANDONED])
  })

  it('of abandoning and starting another bake keeps the first exactly once', async () => {
    const states = await collectStatesAfterKills({
      entries: RUNNING_REST_ENTRIES,
      act: rootStore => rootStore.bakeStore.abandonBake().then(() => startBasicDough(rootStore)),
    })

    expect(states).toEqual([RUNNING_REST, ABANDONED, { ...NEW_BAKE, history: ['abandoned'] }])
  })

  it('of deleting a bake keeps all other bakes', async () => {
    const states = await collectStatesAfterKills({
      entries: { ...RUNNING_REST_ENTRIES, ...seedHistory([{ isAbandoned: true }, { daysAgo: 2 }]) },
      act: ({ historyStore }) => historyStore.remove(historyStore.bakes[0]),
    })

    expect(states).toEqual([
      { ...RUNNING_REST, history: ['abandoned', 'done'] },
      { ...RUNNING_REST, history: ['done'] },
    ])
  })

  it('of deleting all data never leaves the active bake without its timer', async () => {
    const { activeBake, timerState } = RUNNING_REST_ENTRIES

    const states = await collectStatesAfterKills({
      // `getAllKeys` guarantees no order. The mock returns the insertion order.
      entries: { timerState, activeBake, ...seedHistory([{}]) },
      act: rootStore => rootStore.deleteAllData(),
    })

    expect(states).toEqual([{ ...RUNNING_REST, history: ['done'] }, { ...NO_BAKE, history: ['done'] }, NO_BAKE])
  })
})
