import { Platform, StyleSheet } from 'react-native'
import { TouchableRipple } from 'react-native-paper'

import { useColors } from '../../hooks/useColors'
import { RADIUS, TOUCH_TARGET_SIZE } from '../../style/tokens'

const ANDROID_9_API_LEVEL = 28

/** The base of every button: a role, a pressed state and the minimum target size. `fill` is a palette key. */
export function Touchable({ role = 'button', fill, style, children, ...pressableProps }) {
  const colors = useColors()

  return (
    <TouchableRipple
      {...pressableProps}
      role={role}
      // Before Android 9, a borderless ripple replaces the background.
      borderless={Platform.OS !== 'android' || Platform.Version >= ANDROID_9_API_LEVEL}
      rippleColor={colors.pressed}
      underlayColor={colors.pressed}
      style={[styles.touchable, { backgroundColor: colors[fill] }, style]}
    >
      <>{children}</>
    </TouchableRipple>
  )
}

const styles = StyleSheet.create({
  touchable: {
    minWidth: TOUCH_TARGET_SIZE,
    minHeight: TOUCH_TARGET_SIZE,
    borderRadius: RADIUS.button,
    overflow: 'hidden',
  },
})
