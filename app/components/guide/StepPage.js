import { memo, useRef } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, StyleSheet, View } from 'react-native'
import { useReducedMotion } from 'react-native-reanimated'

import { useFormatter } from '../../context/FormatterContext'
import { isFirstMixStep, isTimedStep } from '../../domain/steps'
import { useIsNarrow } from '../../hooks/useIsNarrow'
import { usePinnedLayout } from '../../hooks/usePinnedLayout'
import { SPACING } from '../../style/tokens'
import { AmountList } from '../bake/AmountList'
import { AppText } from '../core/AppText'
import { Card } from '../core/Card'
import { EdgeFade } from '../core/EdgeFade'
import { IconLabel } from '../core/IconLabel'
import { Row } from '../core/Row'
import { ReadinessCue } from './ReadinessCue'
import { ReminderBanner } from './ReminderBanner'
import { StepImage } from './StepImage'
import { TimerCard } from './TimerCard'
import { Troubleshooting } from './Troubleshooting'
import { UndoNotice } from './UndoNotice'
import { YeastDilution } from './YeastDilution'

export const StepPage = memo(function StepPage({ bake, step }) {
  const { t } = useTranslation()
  const formatter = useFormatter()
  const { canPinPanel } = usePinnedLayout()
  const isNarrow = useIsNarrow()
  const isMotionReduced = useReducedMotion()
  const scrollViewRef = useRef(null)
  const scrollToOffset = y => scrollViewRef.current.scrollTo({ y, animated: !isMotionReduced })
  const getText = field => formatter.formatRecipeText(step, field, bake)
  const readinessText = getText('readinessText')
  const troubleshootingText = getText('troubleshootingText')
  const isCurrent = step.index === bake.currentStep
  const image = <StepImage recipe={bake.recipe} step={step} />
  const timerCard = isCurrent && isTimedStep(step) && <TimerCard bake={bake} />

  return (
    <>
      <View style={styles.scrollArea}>
        <ScrollView ref={scrollViewRef} contentContainerStyle={styles.content}>
          {isCurrent && <UndoNotice />}
          {isCurrent && <ReminderBanner />}
          {canPinPanel && image}
          <Row align='baseline'>
            <AppText role='heading' variant={isNarrow ? 'title' : 'headline'}>
              {formatter.formatTitle(step)}
            </AppText>
            <AppText variant='caption' color='textMuted'>
              {t('step.position', { number: step.index + 1, total: bake.recipe.steps.length })}
            </AppText>
          </Row>
          {!isCurrent && isTimedStep(step) && (
            <IconLabel icon='clock-outline'>{formatter.formatDuration(step.durationMin)}</IconLabel>
          )}
          {!canPinPanel && timerCard}
          {isFirstMixStep(bake.recipe.steps, step) && (
            <>
              <Card style={styles.amounts}>
                <AmountList bake={bake} />
              </Card>
              <YeastDilution bake={bake} onExpand={scrollToOffset} />
            </>
          )}
          <AppText variant='instruction'>{getText('text')}</AppText>
          {readinessText && <ReadinessCue text={readinessText} />}
          {troubleshootingText && <Troubleshooting text={troubleshootingText} onExpand={scrollToOffset} />}
          {/* On a short screen, the timer and the instruction come first. */}
          {!canPinPanel && image}
        </ScrollView>
        <EdgeFade edge='bottom' height={SPACING.lg} />
      </View>
      {canPinPanel && timerCard && <View style={styles.pinnedTimer}>{timerCard}</View>}
    </>
  )
})

const styles = StyleSheet.create({
  scrollArea: { flex: 1 },
  content: { flexGrow: 1, gap: 10, padding: SPACING.lg, paddingTop: SPACING.md },
  amounts: { paddingVertical: 2 },
  pinnedTimer: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
})
