import { StyleSheet, View } from 'react-native'

import { RADIUS, SPACING } from '../../style/tokens'
import { Choice } from './Choice'

/** Inside a row, give it a `width` or `flexBasis`. On a phone, its growing segments otherwise take the whole row. */
export function SegmentedControl({ label, options, getOptionLabel, value, onChange, style }) {
  return (
    <View role='radiogroup' aria-label={label} style={[styles.control, style]}>
      {options.map(option => (
        <Choice
          key={option}
          label={getOptionLabel(option)}
          isSelected={option === value}
          onPress={() => onChange(option)}
          style={styles.segment}
        />
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  control: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    maxWidth: '100%',
    borderRadius: RADIUS.button,
    overflow: 'hidden',
  },
  segment: { flexGrow: 1, minWidth: 60, borderRadius: 0, paddingHorizontal: SPACING.sm },
})
