import { useTranslation } from 'react-i18next'

import { useCatalogQuery, useDownloadedCatalog } from '../../hooks/useCatalog'
import { LoadingIndicator } from '../core/LoadingIndicator'

/** Shows below the bundled recipes during the first download. */
export function CatalogLoadingIndicator() {
  const { t } = useTranslation()
  const { isLoading, errorUpdateCount } = useCatalogQuery()
  const isFirstDownload = useDownloadedCatalog() === undefined && errorUpdateCount === 0
  return isLoading && isFirstDownload ? <LoadingIndicator label={t('recipes.loading')} /> : null
}
