import { useTranslation } from 'react-i18next'

import { useFormatter } from '../../context/FormatterContext'
import { useRootStore } from '../../context/StoreContext'
import { ConfirmDialog } from '../core/ConfirmDialog'

export function DeleteBakeDialog({ bake, onClose }) {
  const { t } = useTranslation()
  const formatter = useFormatter()
  const { historyStore } = useRootStore()

  async function deleteBake() {
    await historyStore.remove(bake)
    onClose()
  }

  return (
    <ConfirmDialog
      title={t('history.delete.title')}
      text={t('history.delete.text', {
        title: formatter.formatTitle(bake.recipe),
        date: formatter.formatDate(Date.parse(bake.finishedAt)),
      })}
      confirmLabel={t('history.delete.action')}
      onConfirm={deleteBake}
      onClose={onClose}
    />
  )
}
