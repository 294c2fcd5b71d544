import { observer } from 'mobx-react-lite'
import { useTranslation } from 'react-i18next'
import { StyleSheet, useWindowDimensions, View } from 'react-native'

import { useFormatter } from '../../context/FormatterContext'
import { useRootStore } from '../../context/StoreContext'
import { isBakingPizzas } from '../../domain/bake'
import { AppText } from '../core/AppText'

const MIN_WIDTH = 68

/** Two short lines beside the countdown: the pizza number, the timer's state, or when it ends or ended. */
export const TimerCaption = observer(function TimerCaption({ runningLabel }) {
  const [label, detail] = useCaptionLines(runningLabel)
  const { fontScale } = useWindowDimensions()

  return (
    <View accessible style={[styles.caption, { flexBasis: MIN_WIDTH * fontScale }]}>
      {label && (
        <AppText variant='caption' color='textMuted' align='right'>
          {label}
        </AppText>
      )}
      <AppText variant='captionBold' align='right'>
        {detail}
      </AppText>
    </View>
  )
})

function useCaptionLines(runningLabel) {
  const { t } = useTranslation()
  const formatter = useFormatter()
  const { bakeStore, clockStore } = useRootStore()
  const { bake, timer, timerStatus, overdueMin } = bakeStore
  const pizzaLabel =
    isBakingPizzas(bake) && t('timer.pizzaPosition', { number: bake.pizzaIndex + 1, total: bake.inputs.pizzaCount })

  if (timerStatus === 'idle') return [pizzaLabel, t('timer.notStarted')]
  if (timerStatus === 'paused') return [pizzaLabel, t('timer.paused')]

  const endTime = formatter.formatDayAndTime(Date.parse(timer.endsAt), clockStore.currentMinuteMs)
  if (timerStatus === 'running') return [pizzaLabel || runningLabel, endTime]

  const endedLabel = pizzaLabel || t('timer.ended')
  if (overdueMin === 0) return [endedLabel, t('timer.justNow')]
  return [endedLabel, overdueMin < 60 ? t('timer.ago', { duration: formatter.formatDuration(overdueMin) }) : endTime]
}

const styles = StyleSheet.create({
  caption: { flexGrow: 1 },
})
