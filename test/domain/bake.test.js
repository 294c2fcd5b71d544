import * as bakes from '../../app/domain/bake'
import { createActiveBake, createRecipeWithSteps } from '../support/domainFixtures'

const ACTION_TIME = '2027-01-09T10:00:00.000Z'
const ACTION_TIME_MS = Date.parse(ACTION_TIME)

describe('createBake', () => {
  it('starts on the first step with the calculated amounts and the recipe version', () => {
    expect(createActiveBake({ recipe: createRecipeWithSteps('mix') })).toMatchObject({
      recipeId: 'napoletana',
      recipeVersion: 2,
      status: 'active',
      startedAt: '2027-01-09T09:00:00.000Z',
      currentStep: 0,
      stepsDone: [],
      inputs: { pizzaCount: 4, lastRecipeId: 'napoletana' },
      flourG: 595,
      waterG: 387,
      saltG: 17.8,
      yeastG: 0.72,
    })
  })

  it('stores the steps scaled to the rise time', () => {
    expect(createActiveBake({ settings: { riseHours: 8 } }).recipe.steps[5].durationMin).toBe(97)
  })
})

describe('step transitions', () => {
  const bake = createActiveBake({ currentStep: 3, stepsDone: [0, 1, 2] })

  it('marks a completed step done', () => {
    const nextBake = bakes.completeStep(bake, ACTION_TIME_MS)

    expect(nextBake).toMatchObject({ currentStep: 4, stepsDone: [0, 1, 2, 3], stepReachedAt: ACTION_TIME })
  })

  it('does not mark a skipped step done', () => {
    expect(bakes.skipStep(bake, ACTION_TIME_MS)).toMatchObject({ currentStep: 4, stepsDone: [0, 1, 2] })
  })

  it('clears stepsDone from the step that it returns to', () => {
    expect(bakes.returnToStep(bake, 1, ACTION_TIME_MS)).toMatchObject({ currentStep: 1, stepsDone: [0] })
  })

  it('keeps the rating and note when it restores an earlier position', () => {
    const laterBake = { ...bakes.completeStep(bake, ACTION_TIME_MS), pizzaIndex: 1, rating: 4, note: 'Crisp' }

    expect(bakes.restorePosition(laterBake, bake)).toEqual({ ...bake, rating: 4, note: 'Crisp' })
  })
})

describe('one timer per pizza', () => {
  it.each([
    ['bake:5', true],
    ['bake', false],
    ['rest:5', false],
    ['bake:45 stretch', false],
  ])('applies on the first step of "%s": %p', (stepsText, isBaking) => {
    expect(bakes.isBakingPizzas(createActiveBake({ recipe: createRecipeWithSteps(stepsText) }))).toBe(isBaking)
  })

  it('has a next pizza until the last of four', () => {
    const bakeAtThirdPizza = createActiveBake({ currentStep: 11, pizzaIndex: 2 })

    const bakeAtFourthPizza = bakes.advancePizza(bakeAtThirdPizza)

    expect([bakeAtThirdPizza, bakeAtFourthPizza].map(bakes.hasNextPizza)).toEqual([true, false])
  })
})

describe('ending a bake', () => {
  const bake = createActiveBake({ currentStep: 11, rating: 4 })

  it('marks the final step done on finish', () => {
    const endedBake = bakes.finishBake(bake, ACTION_TIME_MS)

    expect(endedBake).toMatchObject({ status: 'done', finishedAt: ACTION_TIME, stepsDone: [11], rating: 4 })
  })

  it('marks no step done on abandon', () => {
    const endedBake = bakes.abandonBake(bake, ACTION_TIME_MS)

    expect(endedBake).toMatchObject({ status: 'abandoned', finishedAt: ACTION_TIME, stepsDone: [] })
  })

  it('drops the steps and keeps the names in both languages', () => {
    const { recipe } = bakes.finishBake(bake, ACTION_TIME_MS)

    expect(recipe).not.toHaveProperty('steps')
    expect(recipe).toMatchObject({
      title: 'Napoletana',
      translations: { de: { flourName: expect.stringMatching(/^Mehl/) } },
    })
  })

  it.each([
    [' Crisp\n', 'Crisp'],
    ['  ', null],
    [null, null],
  ])('stores the note %j as %j', (note, expectedNote) => {
    expect(bakes.finishBake({ ...bake, note }, ACTION_TIME_MS).note).toBe(expectedNote)
  })
})
