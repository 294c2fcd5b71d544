import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { useRootStore } from '../../context/StoreContext'
import { ConfirmDialog } from '../core/ConfirmDialog'
import { Touchable } from '../core/Touchable'
import { SettingRow } from './SettingRow'

export function DeleteAllRow({ onDeleted }) {
  const { t } = useTranslation()
  const rootStore = useRootStore()
  const [isConfirming, setIsConfirming] = useState(false)

  async function deleteAllData() {
    await rootStore.deleteAllData()
    setIsConfirming(false)
    onDeleted()
  }

  return (
    <>
      <Touchable aria-label={t('settings.deleteAll.label')} onPress={() => setIsConfirming(true)}>
        <SettingRow isDestructive icon='trash-can-outline' label={t('settings.deleteAll.label')} />
      </Touchable>
      {isConfirming && (
        <ConfirmDialog
          title={t('settings.deleteAll.title')}
          text={t('settings.deleteAll.text')}
          confirmLabel={t('settings.deleteAll.action')}
          onConfirm={deleteAllData}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  )
}
