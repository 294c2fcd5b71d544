import { StyleSheet } from 'react-native'

import { RADIUS, SPACING } from '../../style/tokens'
import { Box } from './Box'

export function Card({ fill = 'surface', style, ...boxProps }) {
  return <Box {...boxProps} fill={fill} style={[styles.card, style]} />
}

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS.card, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
})
