import { ActivityIndicator, StyleSheet, View } from 'react-native'

import { useColors } from '../../hooks/useColors'
import { SPACING } from '../../style/tokens'
import { AppText } from './AppText'

export function LoadingIndicator({ label }) {
  return (
    <View style={styles.container}>
      <ActivityIndicator aria-hidden color={useColors().accent} />
      <AppText variant='caption' color='textMuted' align='center'>
        {label}
      </AppText>
    </View>
  )
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', gap: SPACING.sm, padding: SPACING.lg },
})
