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

// The largest type at which each text fits beside its caption.
const REGULAR_VARIANTS = { countdown: 'countdown', duration: 'display', expired: 'headline' }
const NARROW_VARIANTS = { countdown: 'display', duration: 'headline', expired: 'subtitle' }

/** The countdown of the current timer, or what is due once it has expired. `runningLabel` introduces its end time. */
export const TimerDisplay = observer(function TimerDisplay({ runningLabel }) {
  const { t } = useTranslation()
  const { bake, timerStatus } = useRootStore().bakeStore
  const variants = useIsNarrow() ? NARROW_VARIANTS : REGULAR_VARIANTS

  return (
    <Row style={styles.row}>
      {timerStatus === 'expired' ? (
        <AppText role='alert' variant={variants.expired} color='primary'>
          {t(`timer.expired.${getUpcomingStage(bake)}`)}
        </AppText>
      ) : (
        <Countdown variants={variants} />
      )}
      <TimerCaption runningLabel={runningLabel} />
    </Row>
  )
})

// A separate component, so that a tick does not render its parent.
const Countdown = observer(function Countdown({ variants }) {
  const { t } = useTranslation()
  const formatter = useFormatter()
  const { remainingSec, timerStatus } = useRootStore().bakeStore
  // The label changes once a minute, so that a screen reader does not announce every second.
  const duration = formatter.formatDuration(Math.ceil(remainingSec / 60))
  // A motionless 17:05:00 could be mistaken for a running timer or a time of day.
  const showsDuration = timerStatus === 'idle' && remainingSec >= 3600

  return (
    <AppText
      role='timer'
      aria-label={t('timer.remaining', { duration })}
      variant={showsDuration ? variants.duration : variants.countdown}
    >
      {showsDuration ? duration : formatCountdown(remainingSec)}
    </AppText>
  )
})

const styles = StyleSheet.create({
  row: { minHeight: 62, alignContent: 'center' },
})
