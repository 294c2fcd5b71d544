import { clamp, roundToDigits } from './number'

const FRESH_YEAST_RATIO_BY_TYPE = { fresh: 1, instant: 3, active_dry: 2.5 }
const MIN_FRESH_YEAST_PCT = 0.02
const MAX_FRESH_YEAST_PCT = 3

const DILUTED_YEAST_G = 5
const DILUTIONS = [
  { belowYeastG: 0.25, waterG: 495 },
  { belowYeastG: 1, waterG: 195 },
  { belowYeastG: 3, waterG: 45 },
]

export const YEAST_TYPES = Object.keys(FRESH_YEAST_RATIO_BY_TYPE)

function calculateUnclampedYeastPct({ roomTempC, riseHours }) {
  return 16 / (riseHours * 2 ** ((roomTempC - 4) / 6.5))
}

/** Returns the fresh yeast as a percentage of the flour weight. */
export function calculateFreshYeastPct(conditions) {
  return clamp(calculateUnclampedYeastPct(conditions), MIN_FRESH_YEAST_PCT, MAX_FRESH_YEAST_PCT)
}

/** Returns whether a clamped dose makes the dough 'slower' or 'faster' than its timers, or null if it is not clamped. */
export function getRiseDeviation(conditions) {
  const yeastPct = calculateUnclampedYeastPct(conditions)
  if (yeastPct > MAX_FRESH_YEAST_PCT) return 'slower'
  if (yeastPct < MIN_FRESH_YEAST_PCT) return 'faster'
  return null
}

export function convertFreshYeast(freshYeastG, yeastType) {
  return freshYeastG / FRESH_YEAST_RATIO_BY_TYPE[yeastType]
}

export function getYeastFractionDigits(yeastG) {
  return yeastG < 1 ? 2 : 1
}

export function roundYeast(yeastG) {
  return roundToDigits(yeastG, getYeastFractionDigits(yeastG))
}

/**
 * Plans how to measure `unroundedYeastG` on a whole-gram scale: dissolve `yeastG` in `waterG`, and use `portionG` of
 * that solution with `remainingWaterG` of plain water. Returns null if the yeast can be weighed directly.
 */
export function planYeastDilution(unroundedYeastG, doughWaterG) {
  const dilution = DILUTIONS.find(({ belowYeastG }) => unroundedYeastG < belowYeastG)
  if (!dilution) return null

  const dilutionFactor = (dilution.waterG + DILUTED_YEAST_G) / DILUTED_YEAST_G
  const portionG = Math.max(1, Math.round(unroundedYeastG * dilutionFactor))
  return { yeastG: DILUTED_YEAST_G, waterG: dilution.waterG, portionG, remainingWaterG: doughWaterG - portionG }
}
