import { calculateDough, calculateYeastDilution } from '../../app/domain/dough'
import { REFERENCE_SETTINGS } from '../support/domainFixtures'

describe('calculateDough', () => {
  it('gives the reference amounts for 4 × 250 g, 65 %, 3 % salt, 20 °C and 24 h', () => {
    expect(calculateDough(REFERENCE_SETTINGS, 0)).toEqual({
      totalG: 1000,
      flourG: 595,
      waterG: 387,
      saltG: 17.8,
      oilG: 0,
      yeastG: 0.72,
      yeastGByType: { fresh: 0.72, instant: 0.24, active_dry: 0.29 },
    })
  })

  it('counts oil towards the total', () => {
    expect(calculateDough(REFERENCE_SETTINGS, 2)).toMatchObject({ totalG: 1000, flourG: 588, waterG: 382, oilG: 11.8 })
  })

  it('gives 14.9 g of salt at 2.5 %', () => {
    expect(calculateDough({ ...REFERENCE_SETTINGS, saltPct: 2.5 }, 0).saltG).toBe(14.9)
  })

  it.each([
    ['fresh', 17.5],
    ['instant', 5.8],
    ['active_dry', 7],
  ])('derives the flour from the fresh-yeast equivalent of %s yeast', (yeastType, yeastG) => {
    const settings = { ...REFERENCE_SETTINGS, roomTempC: 4, riseHours: 1, yeastType }

    expect(calculateDough(settings, 0)).toMatchObject({ flourG: 585, yeastG })
  })

  it('gives 0.01 g of dry yeast for the smallest possible dose', () => {
    const settings = { pizzaCount: 1, ballWeightG: 150, hydrationPct: 85, saltPct: 3.5, roomTempC: 30, riseHours: 72 }

    const { yeastGByType } = calculateDough({ ...settings, yeastType: 'instant' }, 10)

    expect(yeastGByType).toEqual({ fresh: 0.02, instant: 0.01, active_dry: 0.01 })
  })
})

describe('calculateYeastDilution', () => {
  it.each([
    ['fresh', { yeastG: 5, waterG: 195, portionG: 29, remainingWaterG: 358 }],
    ['instant', { yeastG: 5, waterG: 495, portionG: 24, remainingWaterG: 363 }],
  ])('dilutes the selected type, %s', (yeastType, expectedDilution) => {
    expect(calculateYeastDilution({ ...REFERENCE_SETTINGS, yeastType }, 0)).toEqual(expectedDilution)
  })
})
