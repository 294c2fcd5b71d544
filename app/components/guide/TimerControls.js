import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { useDoubleTapGuard } from '../../context/DoubleTapGuardContext'
import { useRootStore } from '../../context/StoreContext'
import { hasNextStep, isBakingPizzas } from '../../domain/bake'
import { getExtensionOptionsMin } from '../../domain/timer'
import { useIsNarrow } from '../../hooks/useIsNarrow'
import { playTapHaptic } from '../../services/haptics'
import { SPACING, TOUCH_TARGET_SIZE } from '../../style/tokens'
import { Button } from '../core/Button'

export function TimerControls({ bake, timerStatus }) {
  const { t } = useTranslation()
  const guardPress = useDoubleTapGuard()
  const rootStore = useRootStore()
  const { bakeStore } = rootStore

  function createPressHandler(action, guardOptions) {
    return () =>
      guardPress(() => {
        playTapHaptic()
        action()
      }, guardOptions)
  }

  const handleStart = createPressHandler(() => rootStore.startTimer())
  const handlePause = createPressHandler(() => bakeStore.pauseTimer())
  const handleSkip = createPressHandler(() => bakeStore.skipStep(bake.currentStep))
  const startLabel = isBakingPizzas(bake) ? t('timer.startForPizza', { number: bake.pizzaIndex + 1 }) : t('timer.start')

  return (
    <View style={styles.row}>
      {timerStatus === 'idle' && <TimerButton icon='play' label={startLabel} onPress={handleStart} flexGrow={4} />}
      {timerStatus === 'paused' && <TimerButton icon='play' label={t('timer.resume')} onPress={handleStart} />}
      {timerStatus === 'running' && (
        <TimerButton variant='raised' icon='pause' label={t('timer.pause')} onPress={handlePause} />
      )}
      {getExtensionOptionsMin(bake, timerStatus).map(minutes => (
        <TimerButton
          key={minutes}
          variant='raised'
          label={t('timer.extend', { minutes })}
          // Extending an expired timer replaces this row's buttons; extending any other leaves them in place.
          onPress={createPressHandler(() => bakeStore.extendTimer(minutes), {
            isRepeatable: timerStatus !== 'expired',
          })}
        />
      ))}
      {timerStatus !== 'expired' && hasNextStep(bake) && (
        <TimerButton variant='link' icon='skip-next' label={t('timer.skip')} onPress={handleSkip} />
      )}
    </View>
  )
}

function TimerButton({ icon, flexGrow = 1, ...buttonProps }) {
  const isNarrow = useIsNarrow()
  return <Button {...buttonProps} icon={isNarrow ? null : icon} style={[styles.button, { flexGrow }]} />
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  button: { maxWidth: '100%', minHeight: TOUCH_TARGET_SIZE, gap: SPACING.xs, paddingHorizontal: SPACING.xs },
})
