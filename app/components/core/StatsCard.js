import { StyleSheet, View } from 'react-native'

import { useIsNarrow } from '../../hooks/useIsNarrow'
import { SPACING } from '../../style/tokens'
import { AppText } from './AppText'
import { Card } from './Card'

/** @param {{ stats: { value: string, label: string }[] }} props */
export function StatsCard({ stats }) {
  const valueVariant = useIsNarrow() ? 'subtitle' : 'title'

  return (
    <Card style={styles.card}>
      {stats.map(({ value, label }) => (
        <View key={label} accessible aria-label={`${label}: ${value}`} style={styles.stat}>
          <AppText variant={valueVariant}>{value}</AppText>
          <AppText variant='caption' color='textMuted'>
            {label}
          </AppText>
        </View>
      ))}
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm, paddingHorizontal: SPACING.sm },
  stat: { flexGrow: 1, alignItems: 'center' },
})
