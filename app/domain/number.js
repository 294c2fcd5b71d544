export function clamp(value, min, max) {
  return Math.min(max, Math.max(min, value))
}

export function roundToDigits(value, fractionDigits) {
  const factor = 10 ** fractionDigits
  return Math.round(value * factor) / factor
}

/** Rounds to the nearest multiple of `increment`, which has at most two fraction digits. A tie rounds up. */
export function roundToIncrement(value, increment) {
  // 62.55 / 0.1 is 625.4999999999999, so the residue is removed before the tie is decided.
  const incrementCount = Math.round(roundToDigits(value / increment, 6))
  return roundToDigits(incrementCount * increment, 2)
}
