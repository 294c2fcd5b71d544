export const PALETTES = {
  light: {
    background: '#FAFAF7',
    surface: '#EFEDE3',
    surfaceRaised: '#FFFFFF',
    text: '#292521',
    textMuted: '#6A6551',
    divider: '#D3CEBB',
    primary: '#AD4A29',
    onPrimary: '#FFFFFF',
    accent: '#D97757',
    primaryContainer: '#F9E7DF',
    success: '#4C6B3C',
    successContainer: '#E6ECDD',
    warning: '#7A5410',
    warningContainer: '#FAEFD3',
    error: '#B3261E',
    onError: '#FFFFFF',
    pressed: 'rgba(41, 37, 33, 0.14)',
    backdrop: 'rgba(20, 17, 14, 0.55)',
  },
  dark: {
    background: '#1B1815',
    surface: '#2B2722',
    surfaceRaised: '#37322B',
    text: '#F3EFE6',
    textMuted: '#B5AE9A',
    divider: '#4D463C',
    primary: '#E8906F',
    onPrimary: '#1B1815',
    accent: '#E8906F',
    primaryContainer: '#3D2820',
    success: '#A9C495',
    successContainer: '#2A3324',
    warning: '#EBC777',
    warningContainer: '#3A3019',
    error: '#F2998F',
    onError: '#1B1815',
    pressed: 'rgba(243, 239, 230, 0.18)',
    backdrop: 'rgba(0, 0, 0, 0.72)',
  },
}

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 }
export const RADIUS = { tag: 5, button: 10, card: 12, sheet: 20, round: 999 }
export const TOUCH_TARGET_SIZE = 48
export const FLOATING_SHADOW = '0 4px 16px rgba(20, 17, 14, 0.16)'

export const FONT_FAMILIES = {
  serif: 'EBGaramond_500Medium',
  regular: 'AtkinsonHyperlegible_400Regular',
  bold: 'AtkinsonHyperlegible_700Bold',
}

const serif = { fontFamily: FONT_FAMILIES.serif, fontVariant: ['lining-nums', 'tabular-nums'] }
const regular = { fontFamily: FONT_FAMILIES.regular }
const bold = { fontFamily: FONT_FAMILIES.bold, fontVariant: ['tabular-nums'] }

export const TEXT_VARIANTS = {
  countdown: { ...serif, fontSize: 56, lineHeight: 62 },
  display: { ...serif, fontSize: 38, lineHeight: 44 },
  headline: { ...serif, fontSize: 32, lineHeight: 38 },
  title: { ...serif, fontSize: 26, lineHeight: 31 },
  subtitle: { ...serif, fontSize: 21, lineHeight: 26 },
  instruction: { ...regular, fontSize: 18, lineHeight: 26 },
  value: { ...bold, fontSize: 18 },
  body: { ...regular, fontSize: 16, lineHeight: 22 },
  bodyBold: { ...bold, fontSize: 16, lineHeight: 22 },
  caption: { ...regular, fontSize: 14, lineHeight: 19 },
  captionBold: { ...bold, fontSize: 14, lineHeight: 19 },
}
