import { observer } from 'mobx-react-lite'
import { useTranslation } from 'react-i18next'

import { useRootStore } from '../../context/StoreContext'
import { Notice } from '../core/Notice'

export const CorruptDataNotice = observer(function CorruptDataNotice() {
  const { t } = useTranslation()
  const rootStore = useRootStore()
  if (!rootStore.hasCorruptValue) return null

  return (
    <Notice
      text={t('storage.corrupt')}
      actionLabel={t('common.ok')}
      onAction={() => rootStore.discardCorruptValues()}
    />
  )
})
