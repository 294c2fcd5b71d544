import Slider from '@react-native-community/slider'
import { observer } from 'mobx-react-lite'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { useFormatter } from '../../context/FormatterContext'
import { useRootStore } from '../../context/StoreContext'
import { useColors } from '../../hooks/useColors'
import { SPACING, TOUCH_TARGET_SIZE } from '../../style/tokens'
import { FieldRow } from './FieldRow'
import { NumberInput } from './NumberInput'

// The library fixes the native slider's height on iOS, so it is scaled up to the minimum touch target.
const NATIVE_HEIGHT = 40
const SCALE = TOUCH_TARGET_SIZE / NATIVE_HEIGHT

export function SliderField({ field }) {
  return (
    <View style={styles.container}>
      <FieldRow field={field}>
        <NumberInput field={field} width={88} unitWidth={26} />
      </FieldRow>
      <FieldSlider field={field} />
    </View>
  )
}

// The native slider emits single-precision floats, so it works in whole ticks of the field's step.
const FieldSlider = observer(function FieldSlider({ field }) {
  const { t } = useTranslation()
  const formatter = useFormatter()
  const colors = useColors()
  const { calculatorStore } = useRootStore()
  const { min, max, step, unit } = field.rule
  const convertToTick = value => Math.round(value / step)

  function handleValueChange(tick) {
    // A typed value between two ticks stays until the thumb really moves.
    if (Math.round(tick) !== convertToTick(field.value)) field.dragTo(Math.round(tick) * step)
  }

  return (
    // VoiceOver cannot adjust the library's own element, and TalkBack would read its ticks instead of the value.
    <View
      accessible
      accessibilityRole='adjustable'
      aria-label={t('calculator.slider', { field: t(`field.${field.name}`) })}
      aria-valuetext={formatter.formatQuantity(field.value, unit)}
      accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
      onAccessibilityAction={event => field.stepBy(event.nativeEvent.actionName === 'increment' ? 1 : -1)}
    >
      <View aria-hidden>
        <Slider
          minimumValue={convertToTick(min)}
          maximumValue={convertToTick(max)}
          step={1}
          value={convertToTick(field.value)}
          onValueChange={handleValueChange}
          onSlidingComplete={() => calculatorStore.flushPendingSave()}
          thumbSize={20}
          thumbTintColor={colors.accent}
          minimumTrackTintColor={colors.accent}
          maximumTrackTintColor={colors.divider}
          style={styles.slider}
        />
      </View>
    </View>
  )
})

const styles = StyleSheet.create({
  container: { gap: SPACING.xs, marginBottom: -SPACING.xs },
  slider: {
    // In a row, Android's native slider stretches to the full height.
    flexDirection: 'row',
    alignSelf: 'center',
    width: `${100 / SCALE}%`,
    height: NATIVE_HEIGHT,
    transform: [{ scale: SCALE }],
  },
})
