import { StyleSheet } from 'react-native'

import { useIsNarrow } from '../../hooks/useIsNarrow'
import { SPACING } from '../../style/tokens'
import { AppText } from './AppText'
import { Touchable } from './Touchable'

/** One option of a radio group: a filter chip or a segment. */
export function Choice({ label, isSelected, onPress, style }) {
  const isNarrow = useIsNarrow()

  return (
    <Touchable
      role='radio'
      aria-label={label}
      aria-checked={isSelected}
      fill={isSelected ? 'text' : 'surface'}
      onPress={onPress}
      style={[styles.choice, isNarrow && styles.narrowChoice, style]}
    >
      <AppText variant={isNarrow ? 'caption' : 'body'} color={isSelected ? 'background' : 'textMuted'} align='center'>
        {label}
      </AppText>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  choice: { justifyContent: 'center', paddingHorizontal: SPACING.md, paddingVertical: SPACING.xs },
  narrowChoice: { paddingHorizontal: SPACING.sm },
})
