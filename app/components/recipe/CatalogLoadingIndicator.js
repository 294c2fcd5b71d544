import { useTranslation } from 'react-i18next'

import { useCatalogQuery } from '../../hooks/useCatalog'
import { LoadingIndicator } from '../core/LoadingIndicator'

/** Shows below the bundled recipes during the first download. */
export function CatalogLoadingIndicator() {
  const { t } = useTranslation()
  const { isLoading, errorUpdateCount } = useCatalogQuery()
  return isLoading && errorUpdateCount === 0 ? <LoadingIndicator label={t('recipes.loading')} /> : null
}
