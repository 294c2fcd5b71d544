import { DarkTheme, DefaultTheme } from '@react-navigation/native'
import { MD3DarkTheme, MD3LightTheme } from 'react-native-paper'

import { PALETTES } from './tokens'

function createThemes(palette, paperBase, navigationBase) {
  const { background, divider, primary, surface, text, textMuted } = palette
  return {
    paper: {
      ...paperBase,
      colors: {
        ...paperBase.colors,
        ...palette,
        onSurface: text,
        onSurfaceVariant: textMuted,
        outlineVariant: divider,
      },
    },
    navigation: {
      ...navigationBase,
      colors: { background, primary, text, card: surface, border: divider, notification: primary },
    },
  }
}

export const LIGHT_THEMES = createThemes(PALETTES.light, MD3LightTheme, DefaultTheme)
export const DARK_THEMES = createThemes(PALETTES.dark, MD3DarkTheme, DarkTheme)
