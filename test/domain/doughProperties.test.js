import * as fc from 'fast-check'

import { calculateDough, calculateYeastDilution } from '../../app/domain/dough'

const RUN_OPTIONS = { seed: 405, numRuns: 2000 }

function createDecimalArbitrary(min, max, stepsPerUnit) {
  return fc.integer({ min: min * stepsPerUnit, max: max * stepsPerUnit }).map(stepCount => stepCount / stepsPerUnit)
}

const roomTempArbitrary = createDecimalArbitrary(4, 30, 10)
const riseHoursArbitrary = createDecimalArbitrary(1, 72, 2)
const oilPctArbitrary = createDecimalArbitrary(0, 10, 10)
const settingsArbitrary = fc.record({
  pizzaCount: fc.integer({ min: 1, max: 20 }),
  ballWeightG: fc.integer({ min: 150, max: 400 }),
  hydrationPct: createDecimalArbitrary(50, 85, 10),
  saltPct: createDecimalArbitrary(1.5, 3.5, 100),
  roomTempC: roomTempArbitrary,
  riseHours: riseHoursArbitrary,
  yeastType: fc.constantFrom('fresh', 'instant', 'active_dry'),
})

function assertForAllInputs(predicate, ...extraArbitraries) {
  fc.assert(fc.property(settingsArbitrary, oilPctArbitrary, ...extraArbitraries, predicate), RUN_OPTIONS)
}

it('adds the ingredients up to the total within rounding', () => {
  // Flour and water are each off by up to 0.5 g; salt, oil and yeast by up to 0.05 g.
  const maxRoundingErrorG = 1.15

  assertForAllInputs((settings, oilPct) => {
    const { flourG, waterG, saltG, oilG, yeastGByType } = calculateDough(settings, oilPct)

    const sumG = flourG + waterG + saltG + oilG + yeastGByType.fresh
    expect(Math.abs(sumG - settings.pizzaCount * settings.ballWeightG)).toBeLessThanOrEqual(maxRoundingErrorG)
  })
})

it('never gives 0 g of any yeast type', () => {
  assertForAllInputs((settings, oilPct) => {
    const { yeastGByType } = calculateDough(settings, oilPct)

    expect(Math.min(...Object.values(yeastGByType))).toBeGreaterThan(0)
  })
})

it.each([
  ['roomTempC', roomTempArbitrary],
  ['riseHours', riseHoursArbitrary],
])('never increases the yeast when %s increases', (field, valueArbitrary) => {
  assertForAllInputs((settings, oilPct, otherValue) => {
    const doughAtLowValue = calculateDough({ ...settings, [field]: Math.min(settings[field], otherValue) }, oilPct)
    const doughAtHighValue = calculateDough({ ...settings, [field]: Math.max(settings[field], otherValue) }, oilPct)

    expect(doughAtHighValue.yeastG).toBeLessThanOrEqual(doughAtLowValue.yeastG)
  }, valueArbitrary)
})

it('leaves no floating-point residue in any amount', () => {
  assertForAllInputs((settings, oilPct) => {
    const { flourG, waterG, saltG, oilG, yeastG } = calculateDough(settings, oilPct)

    expect(`${flourG} ${waterG}`).toMatch(/^\d+ \d+$/)
    expect(`${saltG} ${oilG}`).toMatch(/^\d+(\.\d)? \d+(\.\d)?$/)
    expect(`${yeastG}`).toMatch(/^(0\.\d\d|\d+(\.\d)?)$/)
  })
})

it('splits the water into two positive parts when the yeast is diluted', () => {
  assertForAllInputs((settings, oilPct) => {
    const dilution = calculateYeastDilution(settings, oilPct)
    fc.pre(dilution !== null)

    expect(Math.min(dilution.portionG, dilution.remainingWaterG)).toBeGreaterThan(0)
    expect(dilution.portionG + dilution.remainingWaterG).toBe(calculateDough(settings, oilPct).waterG)
  })
})
