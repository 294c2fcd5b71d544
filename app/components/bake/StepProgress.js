import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { RADIUS } from '../../style/tokens'
import { Box } from '../core/Box'

export function StepProgress({ bake, style }) {
  const { t } = useTranslation()
  const { steps } = bake.recipe

  return (
    <View
      accessible
      role='progressbar'
      aria-label={t('guide.progress')}
      aria-valuetext={t('step.position', { number: bake.currentStep + 1, total: steps.length })}
      style={[styles.bar, style]}
    >
      {steps.map(({ index }) => (
        <Box key={index} fill={getSegmentFill(bake, index)} style={styles.segment} />
      ))}
    </View>
  )
}

function getSegmentFill(bake, stepIndex) {
  if (stepIndex === bake.currentStep) return 'accent'
  return bake.stepsDone.includes(stepIndex) ? 'textMuted' : 'divider'
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: 3 },
  segment: { flex: 1, height: 4, borderRadius: RADIUS.round },
})
