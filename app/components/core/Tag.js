import { StyleSheet } from 'react-native'

import { RADIUS, SPACING } from '../../style/tokens'
import { AppText } from './AppText'
import { Box } from './Box'
import { TONES } from './tones'

export function Tag({ label, tone = 'raised' }) {
  const { fill, color } = TONES[tone]

  return (
    <Box fill={fill} style={styles.tag}>
      <AppText variant='caption' color={color}>
        {label}
      </AppText>
    </Box>
  )
}

const styles = StyleSheet.create({
  tag: { borderRadius: RADIUS.tag, paddingHorizontal: SPACING.sm, paddingVertical: 2 },
})
