import { StyleSheet, View } from 'react-native'

import { SPACING } from '../../style/tokens'
import { AppText } from './AppText'

export function ValueRow({ label, value, valueVariant = 'bodyBold' }) {
  return (
    <View accessible aria-label={`${label}: ${value}`} style={styles.row}>
      <AppText style={styles.label}>{label}</AppText>
      <AppText variant={valueVariant} align='right' style={styles.value}>
        {value}
      </AppText>
    </View>
  )
}

const styles = StyleSheet.create({
  row: { minHeight: 46, flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: SPACING.xs },
  label: { flex: 1 },
  value: { maxWidth: '60%' },
})
