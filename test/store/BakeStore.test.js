import { GENERIC_RECIPE } from '../../app/catalog/genericRecipe'
import { STEP } from '../../dev/seeds/napoletanaSteps'
import { seedActiveBake } from '../../dev/seeds/seeds'
import { FakeAnalytics } from '../fakes/FakeAnalytics'
import { REFERENCE_SETTINGS } from '../support/domainFixtures'
import { HeadlessDevice } from '../support/HeadlessDevice'

let device
let analytics

beforeEach(() => {
  device = new HeadlessDevice()
  analytics = new FakeAnalytics()
})

async function loadBakeStore(entries) {
  const { bakeStore } = await device.launchApp(entries)
  bakeStore.analytics = analytics
  return bakeStore
}

describe('usage events', () => {
  it('tracks bake_started once when a bake is started twice', async () => {
    const bakeStore = await loadBakeStore()

    await bakeStore.startBake(GENERIC_RECIPE, REFERENCE_SETTINGS)
    await bakeStore.startBake(GENERIC_RECIPE, REFERENCE_SETTINGS)

    expect(analytics.eventNames).toEqual(['bake_started'])
  })

  it.each([
    ['bake_finished', 'finishBake'],
    ['bake_abandoned', 'abandonBake'],
  ])('tracks %s once when %s is called twice', async (eventName, methodName) => {
    const bakeStore = await loadBakeStore(seedActiveBake({ stepIndex: STEP.bake }))

    await Promise.all([bakeStore[methodName](), bakeStore[methodName]()])

    expect(analytics.eventNames).toEqual([eventName])
  })

  it('tracks nothing for a bake that cannot be written to history', async () => {
    const bakeStore = await loadBakeStore(seedActiveBake({ stepIndex: STEP.bake }))
    device.storageFaults.isFull = true

    await expect(bakeStore.finishBake()).rejects.toThrow('No space')

    expect(analytics.eventNames).toEqual([])
  })
})

describe.each(['completeStep', 'skipStep'])('%s', methodName => {
  it('moves one step when called twice', async () => {
    const bakeStore = await loadBakeStore(seedActiveBake({ stepIndex: STEP.rest }))

    await Promise.all([bakeStore[methodName](STEP.rest), bakeStore[methodName](STEP.rest)])

    expect(bakeStore.bake.currentStep).toBe(4)
  })

  it('does not move past the final step', async () => {
    const bakeStore = await loadBakeStore(seedActiveBake({ stepIndex: STEP.bake }))

    await bakeStore[methodName](STEP.bake)

    expect(bakeStore.bake.currentStep).toBe(11)
  })
})

it('keeps the rating and the note typed after it across a restart', async () => {
  const bakeStore = await loadBakeStore(seedActiveBake({ stepIndex: STEP.bake }))

  await Promise.all([bakeStore.setRating(4), bakeStore.setNote('Crisp')])

  expect((await loadBakeStore()).bake).toMatchObject({ rating: 4, note: 'Crisp' })
})

it('truncates a note to 500 characters', async () => {
  const bakeStore = await loadBakeStore(seedActiveBake({ stepIndex: STEP.bake }))

  await bakeStore.setNote('a'.repeat(501))

  expect(bakeStore.bake.note).toHaveLength(500)
})

it.each([
  [true, 'on an untimed step', { stepIndex: STEP.mix }],
  [true, 'with 14:59 left', { stepIndex: STEP.rest, remainingSec: 899 }],
  [false, 'with 15:00 left', { stepIndex: STEP.rest, remainingSec: 900 }],
])('sets shouldKeepScreenAwake to %s %s', async (shouldKeepAwake, _, description) => {
  const bakeStore = await loadBakeStore(seedActiveBake(description))

  expect(bakeStore.shouldKeepScreenAwake).toBe(shouldKeepAwake)
})
