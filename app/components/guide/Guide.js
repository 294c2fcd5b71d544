import { useRef, useState } from 'react'

import { Footer } from '../core/Footer'
import { Screen } from '../core/Screen'
import { FinishSheet } from './FinishSheet'
import { CurrentStepActions, OtherStepActions } from './GuideActions'
import { GuideHeader } from './GuideHeader'
import { IngredientSheet } from './IngredientSheet'
import { KeepAwake } from './KeepAwake'
import { OptionsSheet } from './OptionsSheet'
import { StepListSheet } from './StepListSheet'
import { StepPage } from './StepPage'
import { StepPager } from './StepPager'

export function Guide({ bake, hasEnded }) {
  const pagerRef = useRef(null)
  const showStep = stepIndex => pagerRef.current.showPage(stepIndex)
  const [viewedIndex, setViewedIndex] = useState(bake.currentStep)
  const [sheetName, setSheetName] = useState(null)
  const sheetProps = { bake, onClose: () => setSheetName(null) }
  const sheetsByName = {
    ingredients: <IngredientSheet {...sheetProps} />,
    options: <OptionsSheet {...sheetProps} onOpenSteps={() => setSheetName('steps')} />,
    steps: <StepListSheet {...sheetProps} onViewStep={showStep} />,
    finish: <FinishSheet {...sheetProps} />,
  }

  return (
    <Screen
      header={
        <GuideHeader
          bake={bake}
          onOpenIngredients={() => setSheetName('ingredients')}
          onOpenOptions={() => setSheetName('options')}
        />
      }
      sheet={!hasEnded && sheetsByName[sheetName]}
    >
      <KeepAwake />
      <StepPager
        ref={pagerRef}
        steps={bake.recipe.steps}
        currentIndex={bake.currentStep}
        viewedIndex={viewedIndex}
        onViewedIndexChange={setViewedIndex}
        renderPage={step => <StepPage bake={bake} step={step} />}
      />
      <Footer>
        {viewedIndex === bake.currentStep ? (
          <CurrentStepActions bake={bake} onFinish={() => setSheetName('finish')} />
        ) : (
          <OtherStepActions
            bake={bake}
            viewedIndex={viewedIndex}
            onViewCurrentStep={() => showStep(bake.currentStep)}
          />
        )}
      </Footer>
    </Screen>
  )
}
