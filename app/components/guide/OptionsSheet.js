import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { useFormatter } from '../../context/FormatterContext'
import { useRootStore } from '../../context/StoreContext'
import { Button } from '../core/Button'
import { ConfirmDialog } from '../core/ConfirmDialog'
import { Sheet } from '../core/Sheet'

export function OptionsSheet({ bake, onOpenSteps, onClose }) {
  const { t } = useTranslation()
  const { bakeStore } = useRootStore()
  const [isConfirmingAbandon, setIsConfirmingAbandon] = useState(false)
  const title = useFormatter().formatTitle(bake.recipe)

  if (isConfirmingAbandon) {
    return (
      <ConfirmDialog
        title={t('guide.abandon.title')}
        text={t('guide.abandon.text')}
        confirmLabel={t('guide.abandon.action')}
        onConfirm={() => bakeStore.abandonBake()}
        onClose={onClose}
      />
    )
  }
  return (
    <Sheet title={title} onClose={onClose}>
      <Button variant='secondary' label={t('guide.showSteps')} onPress={onOpenSteps} />
      <Button
        variant='destructiveSecondary'
        label={t('guide.abandon.action')}
        onPress={() => setIsConfirmingAbandon(true)}
      />
    </Sheet>
  )
}
