import { calculateFreshYeastPct, getRiseDeviation, planYeastDilution, roundYeast } from '../../app/domain/yeast'

describe.each([
  [20, 24, 0.12, null],
  [20, 8, 0.36, null],
  [10.5, 8, 1, null],
  [4, 5.5, 2.91, null],
  [4, 5, 3, 'slower'],
  [30, 72, 0.02, 'faster'],
])('%d °C for %d h', (roomTempC, riseHours, expectedPct, expectedDeviation) => {
  it(`takes ${expectedPct} % fresh yeast`, () => {
    expect(calculateFreshYeastPct({ roomTempC, riseHours })).toBeCloseTo(expectedPct, 2)
  })

  it(`has the rise deviation ${expectedDeviation}`, () => {
    expect(getRiseDeviation({ roomTempC, riseHours })).toBe(expectedDeviation)
  })
})

describe('roundYeast', () => {
  it.each([
    [0.7196, 0.72],
    [0.994, 0.99],
    [0.996, 1],
    [1.04, 1],
    [2.16, 2.2],
  ])('rounds %d g to %d g', (yeastG, expectedG) => {
    expect(roundYeast(yeastG)).toBe(expectedG)
  })
})

describe('planYeastDilution', () => {
  it.each([
    [2.99, 45, 30, 370],
    [1, 45, 10, 390],
    [0.999, 195, 40, 360],
    [0.25, 195, 10, 390],
    [0.249, 495, 25, 375],
    [0.004, 495, 1, 399],
  ])('measures %d g of yeast with %d g of water and a portion of %d g', (yeastG, waterG, portionG, remainingWaterG) => {
    expect(planYeastDilution(yeastG, 400)).toEqual({ yeastG: 5, waterG, portionG, remainingWaterG })
  })

  it('plans no dilution from 3 g', () => {
    expect(planYeastDilution(3, 400)).toBeNull()
  })
})
