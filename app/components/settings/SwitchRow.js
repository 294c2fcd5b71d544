import { StyleSheet } from 'react-native'
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated'

import { RADIUS } from '../../style/tokens'
import { Box } from '../core/Box'
import { Touchable } from '../core/Touchable'
import { SettingRow } from './SettingRow'

const THUMB_TRAVEL = 20
const THUMB_ANIMATION = { duration: 150 }

/** The whole row is the switch, because a native switch is smaller than the minimum touch target. */
export function SwitchRow({ value, onChange, ...rowProps }) {
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(value ? THUMB_TRAVEL : 0, THUMB_ANIMATION) }],
  }))

  return (
    <Touchable
      role='switch'
      aria-checked={value}
      aria-label={rowProps.label}
      accessibilityHint={rowProps.description}
      onPress={() => onChange(!value)}
    >
      <SettingRow {...rowProps}>
        <Box fill={value ? 'accent' : 'divider'} style={styles.track}>
          <Animated.View style={thumbStyle}>
            <Box fill={value ? 'onPrimary' : 'textMuted'} style={[styles.thumb, !value && styles.inactiveThumb]} />
          </Animated.View>
        </Box>
      </SettingRow>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  track: { width: 52, alignItems: 'flex-start', padding: 3, borderRadius: RADIUS.round },
  thumb: { width: 26, height: 26, borderRadius: RADIUS.round },
  inactiveThumb: { transform: [{ scale: 0.75 }] },
})
