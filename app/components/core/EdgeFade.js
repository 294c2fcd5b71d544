import { StyleSheet, View } from 'react-native'
import { Defs, LinearGradient, Rect, Stop, Svg } from 'react-native-svg'

import { useColors } from '../../hooks/useColors'

/** Fades the 'top' or 'bottom' `edge` of its parent into the page colour. */
export function EdgeFade({ edge, height }) {
  const { background } = useColors()
  const [y1, y2] = edge === 'top' ? [0, 1] : [1, 0]

  return (
    <View aria-hidden style={[styles.fade, { [edge]: 0 }]}>
      <Svg width='100%' height={height}>
        <Defs>
          <LinearGradient id={edge} x1={0} x2={0} y1={y1} y2={y2}>
            <Stop offset={0} stopColor={background} stopOpacity={1} />
            <Stop offset={1} stopColor={background} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Rect width='100%' height='100%' fill={`url(#${edge})`} />
      </Svg>
    </View>
  )
}

const styles = StyleSheet.create({
  fade: { position: 'absolute', left: 0, right: 0, zIndex: 1, pointerEvents: 'none' },
})
