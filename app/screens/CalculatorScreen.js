import { observer } from 'mobx-react-lite'
import { useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Keyboard, StyleSheet } from 'react-native'

import { ActiveBakeDialog } from '../components/calculator/ActiveBakeDialog'
import { AmountsPanel } from '../components/calculator/AmountsPanel'
import { MissingRecipeNotice } from '../components/calculator/MissingRecipeNotice'
import { ReadyTime } from '../components/calculator/ReadyTime'
import { ResetButtons } from '../components/calculator/ResetButtons'
import { RiseTimeWarnings, YeastLimitWarning } from '../components/calculator/RiseWarnings'
import { Schedule } from '../components/calculator/Schedule'
import { SliderField } from '../components/calculator/SliderField'
import { StepperField } from '../components/calculator/StepperField'
import { TotalWeight } from '../components/calculator/TotalWeight'
import { YeastTypeField } from '../components/calculator/YeastTypeField'
import { Button } from '../components/core/Button'
import { Header } from '../components/core/Header'
import { Screen } from '../components/core/Screen'
import { ScrollPage } from '../components/core/ScrollPage'
import { useDoubleTapGuard } from '../context/DoubleTapGuardContext'
import { useFormatter } from '../context/FormatterContext'
import { useRootStore } from '../context/StoreContext'
import { useCalculatorRecipe } from '../hooks/useCatalog'
import { usePinnedLayout } from '../hooks/usePinnedLayout'
import { createGuideState } from '../navigation/states'
import { SPACING } from '../style/tokens'

export const CalculatorScreen = observer(function CalculatorScreen({ navigation }) {
  const { t } = useTranslation()
  const formatter = useFormatter()
  const { bakeStore, calculatorStore } = useRootStore()
  const { fields } = calculatorStore
  const recipe = useCalculatorRecipe()
  const { canPinPanel } = usePinnedLayout()
  const guardPress = useDoubleTapGuard()
  const [conflictingBake, setConflictingBake] = useState(null)
  const amountsPanel = <AmountsPanel recipe={recipe} />

  // A field that unmounts while it has the focus gets no blur event.
  useEffect(
    () => () => {
      calculatorStore.commitEdits()
      calculatorStore.discardEdits()
    },
    [calculatorStore],
  )

  function openGuide() {
    setConflictingBake(null)
    navigation.reset(createGuideState())
  }

  function startBake() {
    bakeStore.startBake(recipe, calculatorStore.settings)
    openGuide()
  }

  function requestStart() {
    // The button fires before the focused field blurs.
    calculatorStore.commitEdits()
    Keyboard.dismiss()
    if (bakeStore.bake) setConflictingBake(bakeStore.bake)
    else startBake()
  }

  async function replaceActiveBake() {
    await bakeStore.abandonBake()
    startBake()
  }

  return (
    <Screen
      header={
        <Header title={formatter.formatTitle(recipe)} trailing={<TotalWeight />}>
          {canPinPanel && amountsPanel}
        </Header>
      }
    >
      <ScrollPage
        leading={!canPinPanel && amountsPanel}
        contentStyle={styles.content}
        footer={
          <>
            <ReadyTime recipe={recipe} />
            <Button label={t('calculator.start')} onPress={() => guardPress(requestStart)} />
          </>
        }
      >
        <MissingRecipeNotice recipe={recipe} />
        <StepperField field={fields.pizzaCount} />
        <StepperField field={fields.riseHours} />
        <RiseTimeWarnings recipe={recipe} />
        <YeastTypeField />
        <SliderField field={fields.roomTempC} />
        <YeastLimitWarning />
        <SliderField field={fields.hydrationPct} />
        <SliderField field={fields.ballWeightG} />
        <SliderField field={fields.saltPct} />
        <Schedule recipe={recipe} />
        <ResetButtons recipe={recipe} />
      </ScrollPage>
      {conflictingBake && (
        <ActiveBakeDialog
          activeBake={conflictingBake}
          newRecipe={recipe}
          onResume={openGuide}
          onReplace={replaceActiveBake}
          onClose={() => setConflictingBake(null)}
        />
      )}
    </Screen>
  )
})

const styles = StyleSheet.create({
  content: { gap: SPACING.sm, paddingVertical: SPACING.md },
})
