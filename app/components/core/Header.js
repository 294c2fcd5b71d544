import { StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { useIsNarrow } from '../../hooks/useIsNarrow'
import { SPACING } from '../../style/tokens'
import { AppText } from './AppText'
import { BackButton } from './BackButton'
import { Box } from './Box'

/** `trailing` stands beside the title, and `children` below it. */
export function Header({ title, trailing, children }) {
  const insets = useSafeAreaInsets()
  const isNarrow = useIsNarrow()

  return (
    <Box fill='surface' style={{ paddingTop: insets.top }}>
      <View style={styles.bar}>
        <BackButton />
        <AppText role='heading' variant={isNarrow ? 'subtitle' : 'title'} style={styles.title}>
          {title}
        </AppText>
        {trailing}
      </View>
      {children}
    </Box>
  )
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', gap: 2, padding: SPACING.xs },
  title: { flex: 1 },
})
