import { StyleSheet, View } from 'react-native'

import { SPACING } from '../../style/tokens'

/** Spreads its children along one line, and wraps them when they do not fit. */
export function Row({ align = 'center', style, ...viewProps }) {
  return <View {...viewProps} style={[styles.row, { alignItems: align }, style]} />
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: SPACING.sm },
})
