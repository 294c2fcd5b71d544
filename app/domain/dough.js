import { roundToDigits } from './number'
import { calculateFreshYeastPct, convertFreshYeast, planYeastDilution, roundYeast, YEAST_TYPES } from './yeast'

export function calculateTotalG({ pizzaCount, ballWeightG }) {
  return pizzaCount * ballWeightG
}

// The yeast percentage does not depend on the flour weight, so the formula has a closed form.
function calculateUnroundedAmounts(calcSettings, oilPct) {
  const { hydrationPct, saltPct } = calcSettings
  const freshYeastPct = calculateFreshYeastPct(calcSettings)
  const totalG = calculateTotalG(calcSettings)
  const gramsPerPct = totalG / (100 + hydrationPct + saltPct + freshYeastPct + oilPct)

  return {
    totalG,
    flourG: gramsPerPct * 100,
    waterG: gramsPerPct * hydrationPct,
    saltG: gramsPerPct * saltPct,
    oilG: gramsPerPct * oilPct,
    freshYeastG: gramsPerPct * freshYeastPct,
  }
}

/** Returns the ingredient weights, each rounded once from its unrounded value. `yeastG` is the selected type. */
export function calculateDough(calcSettings, oilPct = 0) {
  const { totalG, flourG, waterG, saltG, oilG, freshYeastG } = calculateUnroundedAmounts(calcSettings, oilPct)
  const yeastGByType = Object.fromEntries(
    YEAST_TYPES.map(yeastType => [yeastType, roundYeast(convertFreshYeast(freshYeastG, yeastType))]),
  )

  return {
    totalG,
    flourG: Math.round(flourG),
    waterG: Math.round(waterG),
    saltG: roundToDigits(saltG, 1),
    oilG: roundToDigits(oilG, 1),
    yeastG: yeastGByType[calcSettings.yeastType],
    yeastGByType,
  }
}

export function calculateYeastDilution(calcSettings, oilPct) {
  const { freshYeastG, waterG } = calculateUnroundedAmounts(calcSettings, oilPct)
  return planYeastDilution(convertFreshYeast(freshYeastG, calcSettings.yeastType), Math.round(waterG))
}
