import { useTranslation } from 'react-i18next'

import { DividedList } from '../core/DividedList'
import { Sheet } from '../core/Sheet'
import { StepRow } from '../recipe/StepRow'

/** Reaches any step without swiping. */
export function StepListSheet({ bake, onViewStep, onClose }) {
  const { t } = useTranslation()

  return (
    <Sheet title={t('recipe.steps')} onClose={onClose}>
      <DividedList>
        {bake.recipe.steps.map(step => (
          <StepRow
            key={step.index}
            step={step}
            icon='chevron-right'
            isCurrent={step.index === bake.currentStep}
            isDone={bake.stepsDone.includes(step.index)}
            onPress={() => {
              onViewStep(step.index)
              onClose()
            }}
          />
        ))}
      </DividedList>
    </Sheet>
  )
}
