import { useTheme } from 'react-native-paper'

/** @returns {typeof import('../style/tokens').PALETTES.light} */
export function useColors() {
  return useTheme().colors
}
