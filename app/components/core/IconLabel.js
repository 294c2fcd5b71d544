import { StyleSheet, View } from 'react-native'

import { AppText } from './AppText'
import { Icon } from './Icon'

export function IconLabel({ icon, color = 'textMuted', style, children }) {
  return (
    <View style={[styles.row, style]}>
      <Icon name={icon} color={color} size={17} />
      <AppText variant='caption' color={color} style={styles.label}>
        {children}
      </AppText>
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  label: { flexShrink: 1 },
})
