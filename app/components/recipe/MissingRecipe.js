import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import { EmptyState } from '../core/EmptyState'
import { Header } from '../core/Header'
import { Screen } from '../core/Screen'
import { ScrollPage } from '../core/ScrollPage'

/** Replaces a recipe that a catalog update has removed while it was open. */
export function MissingRecipe() {
  const { t } = useTranslation()
  const navigation = useNavigation()

  return (
    <Screen header={<Header title={t('recipes.title')} />}>
      <ScrollPage>
        <EmptyState
          title={t('recipe.missing')}
          actionLabel={t('recipes.showAll')}
          onAction={() => navigation.goBack()}
        />
      </ScrollPage>
    </Screen>
  )
}
