import { StyleSheet } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { SPACING } from '../../style/tokens'
import { Box } from './Box'

export function Footer({ children }) {
  const insets = useSafeAreaInsets()
  const paddingBottom = Math.max(insets.bottom + SPACING.xs, SPACING.md)

  return (
    <Box fill='background' stroke='divider' style={[styles.footer, { paddingBottom }]}>
      {children}
    </Box>
  )
}

const styles = StyleSheet.create({
  footer: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingTop: SPACING.md, borderTopWidth: 1 },
})
