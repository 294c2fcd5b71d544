import { useColorScheme } from 'react-native'

import { DARK_THEMES, LIGHT_THEMES } from '../style/themes'

export function useThemes() {
  return useColorScheme() === 'dark' ? DARK_THEMES : LIGHT_THEMES
}
