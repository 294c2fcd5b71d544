import { BUTTON_VARIANTS } from '../../app/components/core/Button'
import { TONES } from '../../app/components/core/tones'
import { PALETTES } from '../../app/style/tokens'
import { findInAppSource } from '../support/appSource'

// The pairs that components set directly. `primary` also covers the link button, which has no fill of its own.
const TEXT_COLORS_BY_FILL = {
  background: ['text', 'textMuted', 'primary', 'warning', 'error'],
  surface: ['text', 'textMuted', 'primary', 'warning', 'error', 'success'],
  surfaceRaised: ['text', 'textMuted', 'primary'],
  primaryContainer: ['text', 'textMuted', 'primary', 'warning'],
  text: ['background'],
}

const COLOR_PAIRS = [
  ...Object.entries(TEXT_COLORS_BY_FILL).flatMap(([fill, colors]) => colors.map(color => ({ fill, color }))),
  ...Object.values(TONES),
  ...Object.values(BUTTON_VARIANTS).map(variant => ({ fill: 'background', ...variant })),
]

/** Returns the WCAG 2 relative luminance of `#RRGGBB`. */
function calculateLuminance(hexColor) {
  const [red, green, blue] = hexColor
    .match(/\w\w/g)
    .map(digits => parseInt(digits, 16) / 255)
    .map(channel => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4))
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue
}

function calculateContrastRatio(...hexColors) {
  const luminances = hexColors.map(calculateLuminance)
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05)
}

it('calculates the reference ratio 4.48:1 for #777777 on white', () => {
  expect(calculateContrastRatio('#777777', '#FFFFFF')).toBeCloseTo(4.48)
})

it.each(Object.entries(PALETTES))('has no text color pair below 4.5:1 in the %s palette', (_, palette) => {
  const failingPairs = COLOR_PAIRS.filter(
    ({ fill, color }) => calculateContrastRatio(palette[fill], palette[color]) < 4.5,
  )

  expect(failingPairs).toEqual([])
})

it("has a pair for every literal color prop except the wordmark's", () => {
  const usedColors = findInAppSource(/\bcolor='(\w+)'/g)

  expect(usedColors.filter(color => !COLOR_PAIRS.some(pair => pair.color === color))).toEqual(['accent'])
})
