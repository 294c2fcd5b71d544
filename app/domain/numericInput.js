const DECIMAL_PATTERN = /^([+-]?(?:\d+(?:[.,]\d*)?|[.,]\d+))\s*(?:g|h|%|°?[cf]|°)?$/i

/**
 * Parses a typed number. Accepts a decimal comma or point, surrounding whitespace, full-width digits and a trailing
 * calculator unit. Returns null for any other text.
 */
export function parseDecimal(text) {
  const match = DECIMAL_PATTERN.exec(text.normalize('NFKC').trim())
  const value = match && Number(match[1].replace(',', '.'))
  return Number.isFinite(value) ? value : null
}
