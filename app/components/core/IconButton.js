import { StyleSheet } from 'react-native'

import { RADIUS } from '../../style/tokens'
import { Icon } from './Icon'
import { Touchable } from './Touchable'

export function IconButton({ icon, label, color, size, style, ...touchableProps }) {
  return (
    <Touchable {...touchableProps} aria-label={label} style={[styles.button, style]}>
      <Icon name={icon} color={color} size={size} />
    </Touchable>
  )
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.round },
})
