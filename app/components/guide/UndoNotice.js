import { observer } from 'mobx-react-lite'
import { useTranslation } from 'react-i18next'

import { useDoubleTapGuard } from '../../context/DoubleTapGuardContext'
import { useFormatter } from '../../context/FormatterContext'
import { useRootStore } from '../../context/StoreContext'
import { getCurrentStep } from '../../domain/bake'
import { Notice } from '../core/Notice'

/** Has no timeout: it stays until the next action, because Undo is the only way to restore the previous timer. */
export const UndoNotice = observer(function UndoNotice() {
  const { t } = useTranslation()
  const guardPress = useDoubleTapGuard()
  const formatter = useFormatter()
  const { bakeStore } = useRootStore()
  if (!bakeStore.undoState) return null

  const previousStep = getCurrentStep(bakeStore.undoState.bake)
  const title = formatter.formatTitle(previousStep)
  const hasGoneBack = previousStep.index > bakeStore.bake.currentStep

  return (
    <Notice
      tone='neutral'
      icon='restore'
      text={hasGoneBack ? t('guide.undo.wentBack', { title }) : t('guide.undo.leftTimer', { title })}
      actionLabel={t('guide.undo.action')}
      onAction={() => guardPress(() => bakeStore.undo())}
    />
  )
})
