import { observer } from 'mobx-react-lite'
import { useTranslation } from 'react-i18next'
import { StyleSheet, TextInput, useWindowDimensions, View } from 'react-native'

import { useFormatter } from '../../context/FormatterContext'
import { useColors } from '../../hooks/useColors'
import { RADIUS, TEXT_VARIANTS, TOUCH_TARGET_SIZE } from '../../style/tokens'
import { AppText } from '../core/AppText'

const MAX_TEXT_LENGTH = 12
const UNIT_GAP = 4

/**
 * The text field of a `NumericFieldStore`. The unit is drawn over the last `unitWidth` points of the field, so that
 * the whole `width` is one touch target. Both widths grow with the text size.
 */
export const NumberInput = observer(function NumberInput({ field, width, unitWidth }) {
  const { t } = useTranslation()
  const formatter = useFormatter()
  const colors = useColors()
  const { fontScale } = useWindowDimensions()
  const { unit } = field.rule
  const alignment = unit ? { textAlign: 'right', paddingRight: unitWidth * fontScale + UNIT_GAP } : styles.centered

  return (
    <View style={[styles.container, { width: width * fontScale }]}>
      <TextInput
        aria-label={t(`field.${field.name}`)}
        accessibilityHint={unit}
        value={field.draftText ?? formatter.formatNumber(field.value)}
        onChangeText={text => field.editText(text)}
        onBlur={() => field.commitEdit()}
        inputMode={field.rule.resolution < 1 ? 'decimal' : 'numeric'}
        enterKeyHint='done'
        // The iOS number pads have no return key.
        inputAccessoryViewButtonLabel={t('common.done')}
        maxLength={MAX_TEXT_LENGTH}
        selectTextOnFocus
        selectionColor={colors.accent}
        style={[styles.input, alignment, { color: colors.text }]}
      />
      <AppText aria-hidden variant='caption' color='textMuted' style={[styles.unit, { width: unitWidth * fontScale }]}>
        {unit}
      </AppText>
    </View>
  )
})

const styles = StyleSheet.create({
  container: { justifyContent: 'center' },
  input: { ...TEXT_VARIANTS.value, minHeight: TOUCH_TARGET_SIZE, padding: 0, borderRadius: RADIUS.button },
  centered: { textAlign: 'center' },
  unit: { position: 'absolute', right: 0, pointerEvents: 'none' },
})
