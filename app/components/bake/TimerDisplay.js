import { observer } from 'mobx-react-lite'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import { useFormatter } from '../../context/FormatterContext'
import { useRootStore } from '../../context/StoreContext'
import { formatCountdown } from '../../domain/duration'
import { getUpcomingStage } from '../../domain/reminder'
import { useIsNarrow } from '../../hooks/useIsNarrow'
import { AppText } from '../core/AppText'
import { Row } from '../core/Row'
import { TimerCaption } from './TimerCaption'

/** The countdown of the current timer, or what is due once it has expired. `runningLabel` introduces its end time. */
export const TimerDisplay = observer(function TimerDisplay({ runningLabel }) {
  const { t } = useTranslation()
  const { bake, timerStatus } = useRootStore().bakeStore
  const isNarrow = useIsNarrow()

  return (
    <Row style={styles.row}>
      {timerStatus === 'expired' ? (
        <AppText role='alert' variant={isNarrow ? 'subtitle' : 'headline'} color='primary'>
          {t(`timer.expired.${getUpcomingStage(bake)}`)}
        </AppText>
      ) : (
        <Countdown variant={isNarrow ? 'display' : 'countdown'} />
      )}
      <TimerCaption runningLabel={runningLabel} />
    </Row>
  )
})

// A separate component, so that a tick does not render its parent.
const Countdown = observer(function Countdown({ variant }) {
  const { t } = useTranslation()
  const formatter = useFormatter()
  const { remainingSec, timerStatus } = useRootStore().bakeStore
  // The label changes once a minute, so that a screen reader does not announce every second.
  const duration = formatter.formatDuration(Math.ceil(remainingSec / 60))
  // A motionless 17:05:00 could be mistaken for a running timer or a time of day.
  const showsDuration = timerStatus === 'idle' && remainingSec >= 3600

  return (
    <AppText role='timer' aria-label={t('timer.remaining', { duration })} variant={variant}>
      {showsDuration ? duration : formatCountdown(remainingSec)}
    </AppText>
  )
})

const styles = StyleSheet.create({
  row: { minHeight: 62, alignContent: 'center' },
})
