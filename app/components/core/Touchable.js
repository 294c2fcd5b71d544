import { StyleSheet } from 'react-native'
import { TouchableRipple } from 'react-native-paper'

import { useColors } from '../../hooks/useColors'
import { RADIUS, TOUCH_TARGET_SIZE } from '../../style/tokens'

/** The base of every control: a role, a pressed state and the minimum target size. `fill` is a palette key. */
export function Touchable({ role = 'button', fill, style, children, ...pressableProps }) {
  const colors = useColors()

  return (
    <TouchableRipple
      {...pressableProps}
      role={role}
      borderless
      rippleColor={colors.pressed}
      underlayColor={colors.pressed}
      style={[styles.touchable, { backgroundColor: colors[fill] }, style]}
    >
      <>{children}</>
    </TouchableRipple>
  )
}

const styles = StyleSheet.create({
  touchable: { minWidth: TOUCH_TARGET_SIZE, minHeight: TOUCH_TARGET_SIZE, borderRadius: RADIUS.button },
})
