import { useTranslation } from 'react-i18next'

import { Notice } from './Notice'

export function ActionFailureNotice() {
  const { t } = useTranslation()
  return <Notice tone='error' title={t('storage.actionFailedTitle')} text={t('storage.saveFailedText')} />
}
