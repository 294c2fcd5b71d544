export function clamp(value, min, max) {
  return Math.min(max, Math.max(min, value))
}

export function roundToDigits(value, fractionDigits) {
  const factor = 10 ** fractionDigits
  return Math.round(value * factor) / factor
}

/** Rounds to the nearest multiple of `increment`, which has at most two fraction digits. */
export function roundToIncrement(value, increment) {
  return roundToDigits(Math.round(value / increment) * increment, 2)
}
