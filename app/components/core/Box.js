import { View } from 'react-native'

import { useColors } from '../../hooks/useColors'

/** A View whose `fill` and `stroke` are palette keys. */
export function Box({ fill, stroke, style, ...viewProps }) {
  const colors = useColors()
  return <View {...viewProps} style={[{ backgroundColor: colors[fill], borderColor: colors[stroke] }, style]} />
}
