import { StyleSheet } from 'react-native'
import { Path, Svg } from 'react-native-svg'

import { ICON_PATHS } from '../../style/generated/iconPaths'

/** Paper's icon renderer. It replaces an icon font of 1.5 MB. */
export function SvgIcon({ name, color, size }) {
  return (
    <Svg width={size} height={size} viewBox='0 0 24 24' aria-hidden style={styles.icon}>
      <Path d={ICON_PATHS[name]} fill={color} />
    </Svg>
  )
}

const styles = StyleSheet.create({
  icon: { flexShrink: 0, pointerEvents: 'none' },
})
