import { DefaultTheme as NavigationTheme } from '@react-navigation/native'
// Importing MD3LightTheme or MD3DarkTheme would bundle all of Paper, because its Babel plugin does not map them.
import { DefaultTheme as PaperTheme } from 'react-native-paper'

import { PALETTES } from './tokens'

function createThemes(colorScheme) {
  const palette = PALETTES[colorScheme]
  const { background, divider, primary, surface, text } = palette
  const dark = colorScheme === 'dark'

  return {
    paper: {
      ...PaperTheme,
      dark,
      colors: { ...PaperTheme.colors, ...palette, onSurface: text, outlineVariant: divider },
    },
    navigation: {
      ...NavigationTheme,
      dark,
      colors: { background, primary, text, card: surface, border: divider, notification: primary },
    },
  }
}

export const LIGHT_THEMES = createThemes('light')
export const DARK_THEMES = createThemes('dark')
