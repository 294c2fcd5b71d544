import { observer } from 'mobx-react-lite'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { useRootStore } from '../../context/StoreContext'
import { SPACING } from '../../style/tokens'
import { Notice } from './Notice'

export const SaveFailureNotice = observer(function SaveFailureNotice({ isBelowHeader }) {
  const { t } = useTranslation()
  const { autosaveStore } = useRootStore()
  const insets = useSafeAreaInsets()
  if (!autosaveStore.hasFailedSave) return null

  return (
    <Notice
      tone='error'
      title={t('storage.saveFailedTitle')}
      text={t('storage.saveFailedText')}
      actionLabel={t('common.retry')}
      onAction={() => autosaveStore.retryFailedSaves()}
      style={[styles.notice, !isBelowHeader && { paddingTop: insets.top }]}
    />
  )
})

const styles = StyleSheet.create({
  notice: { borderRadius: 0, paddingHorizontal: SPACING.xs },
})
