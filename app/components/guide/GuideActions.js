import { observer } from 'mobx-react-lite'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { useDoubleTapGuard } from '../../context/DoubleTapGuardContext'
import { useFormatter } from '../../context/FormatterContext'
import { useRootStore } from '../../context/StoreContext'
import { getNextStep, hasNextPizza, isBakingPizzas } from '../../domain/bake'
import { useIsNarrow } from '../../hooks/useIsNarrow'
import { SPACING } from '../../style/tokens'
import { Button } from '../core/Button'

const MIN_WIDTH_FOR_TWO_BUTTONS = 280

/** The footer of the current step. Its main button is primary only with no timer or an expired one. */
export const CurrentStepActions = observer(function CurrentStepActions({ bake, onFinish }) {
  const { t } = useTranslation()
  const guardPress = useDoubleTapGuard()
  const formatter = useFormatter()
  const { bakeStore } = useRootStore()
  const { timerStatus } = bakeStore
  const mainVariant = timerStatus === null || timerStatus === 'expired' ? 'primary' : 'secondary'
  const nextStep = getNextStep(bake)

  if (nextStep) {
    return (
      <Button
        variant={mainVariant}
        label={t('guide.next', { title: formatter.formatTitle(nextStep) })}
        onPress={() => guardPress(() => bakeStore.completeStep(bake.currentStep))}
      />
    )
  }

  const offersNextPizza = isBakingPizzas(bake) && hasNextPizza(bake) && timerStatus !== 'idle'
  return (
    <ButtonRow>
      <Button
        variant={offersNextPizza ? 'secondary' : mainVariant}
        label={t('guide.finish')}
        onPress={() => guardPress(onFinish)}
        style={styles.button}
      />
      {offersNextPizza && (
        <Button
          variant={mainVariant}
          label={t('guide.nextPizza')}
          onPress={() => guardPress(() => bakeStore.advancePizza())}
          style={styles.button}
        />
      )}
    </ButtonRow>
  )
})

/** The footer of any other step's page. */
export function OtherStepActions({ bake, viewedIndex, onViewCurrentStep }) {
  const { t } = useTranslation()
  const guardPress = useDoubleTapGuard()
  const { bakeStore } = useRootStore()

  return (
    <ButtonRow>
      {viewedIndex < bake.currentStep && (
        <Button
          variant='secondary'
          label={t('guide.returnToStep')}
          onPress={() => guardPress(() => bakeStore.returnToStep(viewedIndex))}
          style={styles.button}
        />
      )}
      <Button label={t('guide.viewCurrentStep')} onPress={() => guardPress(onViewCurrentStep)} style={styles.button} />
    </ButtonRow>
  )
}

function ButtonRow({ children }) {
  const flexDirection = useIsNarrow(MIN_WIDTH_FOR_TWO_BUTTONS) ? 'column' : 'row'
  return <View style={[styles.row, { flexDirection }]}>{children}</View>
}

const styles = StyleSheet.create({
  row: { gap: SPACING.sm },
  button: { flexGrow: 1, flexShrink: 1 },
})
