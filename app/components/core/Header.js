import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { useIsNarrow } from '../../hooks/useIsNarrow'
import { SPACING } from '../../style/tokens'
import { AppText } from './AppText'
import { BackButton } from './BackButton'
import { Box } from './Box'

// `trailing` moves to its own line rather than squeeze the title below this width.
const MIN_TITLE_WIDTH = 110

/** `trailing` stands beside the title, and `children` below it. */
export function Header({ title, trailing, children }) {
  const insets = useSafeAreaInsets()
  const isNarrow = useIsNarrow()
  const { fontScale } = useWindowDimensions()

  return (
    <Box fill='surface' style={{ paddingTop: insets.top }}>
      <View style={styles.bar}>
        <BackButton />
        <AppText
          role='heading'
          variant={isNarrow ? 'subtitle' : 'title'}
          style={[styles.title, { flexBasis: MIN_TITLE_WIDTH * fontScale }]}
        >
          {title}
        </AppText>
        <View style={styles.trailing}>{trailing}</View>
      </View>
      {children}
    </Box>
  )
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 2, padding: SPACING.xs },
  title: { flexGrow: 1 },
  trailing: { flexDirection: 'row', marginLeft: 'auto' },
})
