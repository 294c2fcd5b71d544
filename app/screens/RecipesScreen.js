import { useTranslation } from 'react-i18next'

import { Header } from '../components/core/Header'
import { Screen } from '../components/core/Screen'
import { RecipeList } from '../components/recipe/RecipeList'

export function RecipesScreen() {
  const { t } = useTranslation()

  return (
    <Screen header={<Header title={t('recipes.title')} />}>
      <RecipeList />
    </Screen>
  )
}
