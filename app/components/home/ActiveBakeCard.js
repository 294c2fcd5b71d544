import { useNavigation } from '@react-navigation/native'
import { observer } from 'mobx-react-lite'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Divider } from 'react-native-paper'

import { useFormatter } from '../../context/FormatterContext'
import { useRootStore } from '../../context/StoreContext'
import { getCurrentStep, getNextStep } from '../../domain/bake'
import { useCardImageStyle } from '../../hooks/useCardImageStyle'
import { RADIUS, SPACING } from '../../style/tokens'
import { StepProgress } from '../bake/StepProgress'
import { TimerDisplay } from '../bake/TimerDisplay'
import { AppText } from '../core/AppText'
import { Button } from '../core/Button'
import { IconLabel } from '../core/IconLabel'
import { Row } from '../core/Row'
import { Touchable } from '../core/Touchable'
import { CatalogImage } from '../recipe/CatalogImage'

export const ActiveBakeCard = observer(function ActiveBakeCard({ bake }) {
  const { t } = useTranslation()
  const formatter = useFormatter()
  const navigation = useNavigation()
  const { timerStatus } = useRootStore().bakeStore
  const stepTitle = formatter.formatTitle(getCurrentStep(bake))
  const nextStep = getNextStep(bake)
  const openGuide = () => navigation.navigate('Guide')

  return (
    // Screen readers get the card's parts one by one, and its Continue button.
    <Touchable
      role='none'
      accessible={false}
      fill={timerStatus === 'expired' ? 'primaryContainer' : 'surface'}
      onPress={openGuide}
      style={styles.card}
    >
      <CatalogImage imageUrl={bake.recipe.imageUrl} style={useCardImageStyle()} />
      <View style={styles.body}>
        <Row align='baseline'>
          <AppText role='heading' variant='title'>
            {formatter.formatTitle(bake.recipe)}
          </AppText>
          <AppText variant='caption' color='textMuted'>
            {t('step.position', { number: bake.currentStep + 1, total: bake.recipe.steps.length })}
          </AppText>
        </Row>
        <StepProgress bake={bake} />
        <View style={styles.step}>
          <AppText color='textMuted'>{timerStatus ? stepTitle : t('home.yourTurn')}</AppText>
          {timerStatus ? (
            <TimerDisplay runningLabel={nextStep ? formatter.formatTitle(nextStep) : t('timer.ends')} />
          ) : (
            <AppText variant='display' style={styles.untimedTitle}>
              {stepTitle}
            </AppText>
          )}
        </View>
        <ReadyTimeEstimate />
        <Button label={t('home.continue')} onPress={openGuide} />
      </View>
    </Touchable>
  )
})

const ReadyTimeEstimate = observer(function ReadyTimeEstimate() {
  const { t } = useTranslation()
  const formatter = useFormatter()
  const { bakeStore, clockStore } = useRootStore()
  const { readyTimeMs, timerStatus } = bakeStore
  if (readyTimeMs === null) return null

  return (
    <View style={styles.estimate}>
      <Divider bold />
      {timerStatus === 'idle' ? (
        <IconLabel icon='alarm' color='warning'>
          {t('reminder.title.timerIdle')}
        </IconLabel>
      ) : (
        <IconLabel icon='pizza'>
          {t('home.readyAt', {
            day: formatter.formatDay(readyTimeMs, clockStore.currentMinuteMs),
            time: formatter.formatTime(readyTimeMs),
          })}
        </IconLabel>
      )}
    </View>
  )
})

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS.card },
  body: { gap: SPACING.sm, padding: SPACING.lg, paddingTop: SPACING.md },
  step: { marginTop: SPACING.xs },
  untimedTitle: { paddingVertical: 9 },
  estimate: { gap: SPACING.md, marginBottom: SPACING.xs },
})
