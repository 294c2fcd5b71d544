import { createDefaultSettings, isRiseInRecipeRange, switchRecipe } from '../../app/domain/calcSettings'
import { NAPOLETANA, REFERENCE_SETTINGS } from '../support/domainFixtures'

it('defaults to the reference settings with the given yeast type', () => {
  expect(createDefaultSettings('instant')).toEqual({ ...REFERENCE_SETTINGS, yeastType: 'instant' })
})

it.each([
  [7.5, false],
  [8, true],
  [48, true],
  [48.5, false],
])('reports whether %d h is within 8–48 h: %p', (riseHours, isInRange) => {
  expect(isRiseInRecipeRange(NAPOLETANA, riseHours)).toBe(isInRange)
})

describe('switchRecipe', () => {
  const settings = { ...REFERENCE_SETTINGS, pizzaCount: 6, ballWeightG: 280, roomTempC: 23, riseHours: 9 }

  it('applies only hydration, salt and rise time if both recipes have the same ball weight', () => {
    const newSettings = switchRecipe(settings, { id: 'same-day', defaultBallWeight: 250 }, NAPOLETANA)

    expect(newSettings).toEqual({
      ...settings,
      hydrationPct: 62,
      saltPct: 2.8,
      riseHours: 24,
      lastRecipeId: 'napoletana',
    })
  })

  it('applies a ball weight that differs from the previous default', () => {
    expect(switchRecipe(settings, { id: 'pan', defaultBallWeight: 350 }, NAPOLETANA).ballWeightG).toBe(250)
  })

  it('keeps every input on the same recipe', () => {
    expect(switchRecipe(settings, NAPOLETANA, NAPOLETANA)).toEqual({ ...settings, lastRecipeId: 'napoletana' })
  })
})
