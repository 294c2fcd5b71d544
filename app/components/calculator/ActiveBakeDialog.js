import { useTranslation } from 'react-i18next'

import { useFormatter } from '../../context/FormatterContext'
import { Button } from '../core/Button'
import { ConfirmDialog } from '../core/ConfirmDialog'

export function ActiveBakeDialog({ activeBake, newRecipe, onResume, onReplace, onClose }) {
  const { t } = useTranslation()
  const formatter = useFormatter()
  const activeTitle = formatter.formatTitle(activeBake.recipe)

  return (
    <ConfirmDialog
      title={t('calculator.activeBake.title')}
      text={t('calculator.activeBake.text', {
        activeTitle,
        number: activeBake.currentStep + 1,
        total: activeBake.recipe.steps.length,
        newTitle: formatter.formatTitle(newRecipe),
      })}
      confirmLabel={t('calculator.activeBake.replace')}
      confirmVariant='destructiveSecondary'
      onConfirm={onReplace}
      onClose={onClose}
    >
      <Button label={t('calculator.activeBake.resume', { activeTitle })} onPress={onResume} />
    </ConfirmDialog>
  )
}
