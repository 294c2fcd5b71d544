import { useEffect } from 'react'
import { AccessibilityInfo, StyleSheet, useWindowDimensions, View } from 'react-native'

import { RADIUS, SPACING } from '../../style/tokens'
import { AppText } from './AppText'
import { Box } from './Box'
import { Icon } from './Icon'
import { TONES } from './tones'
import { Touchable } from './Touchable'

// The action moves to its own line rather than squeeze the message below this width.
const MIN_MESSAGE_WIDTH = 170

/** A message that has just become relevant, with an optional action. Screen readers announce it. */
export function Notice({ tone = 'warning', icon = 'alert-circle-outline', title, text, actionLabel, onAction, style }) {
  const { fill, color } = TONES[tone]
  const { fontScale } = useWindowDimensions()
  const announcement = title ?? text

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(announcement)
  }, [announcement])

  return (
    <Box fill={fill} style={[styles.notice, style]}>
      <View style={[styles.message, { flexBasis: MIN_MESSAGE_WIDTH * fontScale }]}>
        <Icon name={icon} color={color} size={20} />
        <View style={styles.text}>
          {title && (
            <AppText variant='captionBold' color={color}>
              {title}
            </AppText>
          )}
          <AppText variant='caption' color={color}>
            {text}
          </AppText>
        </View>
      </View>
      {actionLabel && (
        <Touchable aria-label={actionLabel} onPress={onAction} style={styles.action}>
          <AppText variant='captionBold' color={tone === 'neutral' ? 'primary' : color}>
            {actionLabel}
          </AppText>
        </Touchable>
      )}
    </Box>
  )
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', borderRadius: RADIUS.button },
  message: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: SPACING.md,
    paddingVertical: 10,
  },
  text: { flex: 1 },
  action: { justifyContent: 'center', alignItems: 'center', paddingHorizontal: SPACING.md, marginLeft: -SPACING.md },
})
