import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import { useCatalogQuery, useDownloadedCatalog } from '../../hooks/useCatalog'
import { SPACING } from '../../style/tokens'
import { Notice } from '../core/Notice'

/** Reports a failed download if none has ever succeeded, or if the user has asked for a refresh. */
export function CatalogNotice({ hasRequestedRefresh }) {
  const { t } = useTranslation()
  const { isError, errorUpdateCount, isFetching, refetch } = useCatalogQuery()
  const hasNeverLoaded = useDownloadedCatalog() === undefined && errorUpdateCount > 0
  if (!hasNeverLoaded && !(hasRequestedRefresh && isError)) return null

  return (
    <Notice
      icon='cloud-off-outline'
      title={hasNeverLoaded ? t('recipes.neverLoadedTitle') : t('recipes.refreshFailedTitle')}
      text={isFetching ? t('recipes.loading') : t('recipes.availableOffline')}
      actionLabel={t('common.retry')}
      onAction={() => refetch()}
      style={styles.notice}
    />
  )
}

const styles = StyleSheet.create({
  notice: { marginHorizontal: SPACING.lg, marginBottom: SPACING.lg },
})
