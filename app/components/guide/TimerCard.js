import { observer } from 'mobx-react-lite'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { useRootStore } from '../../context/StoreContext'
import { RADIUS, SPACING } from '../../style/tokens'
import { TimerDisplay } from '../bake/TimerDisplay'
import { Box } from '../core/Box'
import { Card } from '../core/Card'
import { TimerControls } from './TimerControls'

export const TimerCard = observer(function TimerCard({ bake }) {
  const { t } = useTranslation()
  const { bakeStore, reminderStore } = useRootStore()
  const { timerStatus } = bakeStore
  // Guide keeps showing a bake that has just ended while the screen slides out.
  if (!timerStatus) return null

  const isExpired = timerStatus === 'expired'
  return (
    <Card
      fill={isExpired ? 'primaryContainer' : 'surface'}
      stroke={isExpired ? 'accent' : 'surface'}
      style={styles.card}
    >
      <View style={styles.display}>
        <TimerDisplay runningLabel={reminderStore.deliveryProblem ? t('timer.ends') : t('timer.reminder')} />
        <TimerProgress />
      </View>
      <TimerControls bake={bake} timerStatus={timerStatus} />
    </Card>
  )
})

const TimerProgress = observer(function TimerProgress() {
  const { elapsedPct } = useRootStore().bakeStore

  return (
    <Box fill='divider' aria-hidden style={styles.track}>
      <Box fill='accent' style={[styles.track, { width: `${elapsedPct}%` }]} />
    </Box>
  )
})

const styles = StyleSheet.create({
  card: { gap: SPACING.md, paddingHorizontal: 10, paddingTop: SPACING.xs, paddingBottom: 10, borderWidth: 2 },
  display: { gap: SPACING.xs, paddingHorizontal: SPACING.xs },
  track: { height: 6, borderRadius: RADIUS.round },
})
