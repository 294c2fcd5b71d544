import { Text } from 'react-native'

import { useColors } from '../../hooks/useColors'
import { TEXT_VARIANTS } from '../../style/tokens'

/** `variant` is a key of `TEXT_VARIANTS`, and `color` is a palette key. */
export function AppText({ variant = 'body', color = 'text', align, style, ...textProps }) {
  const colors = useColors()
  return <Text {...textProps} style={[TEXT_VARIANTS[variant], { color: colors[color], textAlign: align }, style]} />
}
