import { useState } from 'react'
import { StyleSheet, View } from 'react-native'

import { SPACING } from '../../style/tokens'
import { AppText } from '../core/AppText'
import { StepRow } from './StepRow'

export function ExpandableStep({ step, text }) {
  const [isExpanded, setIsExpanded] = useState(false)

  return (
    <View>
      <StepRow
        step={step}
        icon={isExpanded ? 'chevron-up' : 'chevron-down'}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && (
        <AppText color='textMuted' style={styles.text}>
          {text}
        </AppText>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  text: { paddingLeft: 40, paddingBottom: SPACING.md },
})
