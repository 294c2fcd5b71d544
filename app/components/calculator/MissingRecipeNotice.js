import { observer } from 'mobx-react-lite'
import { useTranslation } from 'react-i18next'

import { useRootStore } from '../../context/StoreContext'
import { Notice } from '../core/Notice'

/** Explains why the calculator has fallen back to generic mode. */
export const MissingRecipeNotice = observer(function MissingRecipeNotice({ recipe }) {
  const { t } = useTranslation()
  const { calculatorStore } = useRootStore()
  if (calculatorStore.settings.lastRecipeId === recipe.id) return null

  return (
    <Notice
      icon='information-outline'
      text={t('calculator.recipeMissing')}
      actionLabel={t('common.ok')}
      onAction={() => calculatorStore.update({ lastRecipeId: null })}
    />
  )
})
