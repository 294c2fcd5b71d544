import { useState } from 'react'
import { StyleSheet, View } from 'react-native'

import { SPACING } from '../../style/tokens'
import { AppText } from './AppText'
import { Card } from './Card'
import { Icon } from './Icon'
import { Touchable } from './Touchable'

/** Help that opens on request. `onExpand` receives the offset of the opened disclosure within its parent. */
export function Disclosure({ label, onExpand, children }) {
  const [isExpanded, setIsExpanded] = useState(false)

  return (
    <View onLayout={event => isExpanded && onExpand(event.nativeEvent.layout.y)} style={styles.disclosure}>
      <Touchable
        aria-label={label}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.toggle}
      >
        <Icon name='help-circle-outline' color='primary' size={20} />
        <AppText variant='captionBold' color='primary' style={styles.label}>
          {label}
        </AppText>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color='primary' size={20} />
      </Touchable>
      {isExpanded && <Card style={styles.content}>{children}</Card>}
    </View>
  )
}

const styles = StyleSheet.create({
  disclosure: { marginVertical: -SPACING.sm },
  toggle: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  label: { flexShrink: 1 },
  content: { gap: SPACING.sm, marginBottom: SPACING.sm },
})
