import { StyleSheet, View } from 'react-native'

import { SPACING } from '../../style/tokens'
import { AppText } from '../core/AppText'
import { Icon } from '../core/Icon'

/** An icon, a label and a description, with `valueText` or a control (`children`) at the end of the line. */
export function SettingRow({ icon, label, description, valueText, isDestructive = false, children }) {
  return (
    <View style={styles.row}>
      <Icon name={icon} color={isDestructive ? 'error' : 'textMuted'} />
      <View style={styles.text}>
        <AppText variant={isDestructive ? 'bodyBold' : 'body'} color={isDestructive ? 'error' : 'text'}>
          {label}
        </AppText>
        {description && (
          <AppText variant='caption' color='textMuted'>
            {description}
          </AppText>
        )}
      </View>
      {valueText && <AppText color='textMuted'>{valueText}</AppText>}
      {children}
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 14, paddingVertical: SPACING.md },
  text: { flex: 1 },
})
