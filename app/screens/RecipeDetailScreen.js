import { observer } from 'mobx-react-lite'
import { useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { Button } from '../components/core/Button'
import { Screen } from '../components/core/Screen'
import { ScrollPage } from '../components/core/ScrollPage'
import { CatalogImage } from '../components/recipe/CatalogImage'
import { MissingRecipe } from '../components/recipe/MissingRecipe'
import { RecipeHeader } from '../components/recipe/RecipeHeader'
import { RecipeOverview } from '../components/recipe/RecipeOverview'
import { useFormatter } from '../context/FormatterContext'
import { useRootStore } from '../context/StoreContext'
import { useCalculatorRecipe, useRecipe } from '../hooks/useCatalog'

const SOLID_HEADER_SCROLL_OFFSET = 170

export const RecipeDetailScreen = observer(function RecipeDetailScreen({ navigation, route }) {
  const { t } = useTranslation()
  const formatter = useFormatter()
  const { analytics, calculatorStore } = useRootStore()
  const recipe = useRecipe(route.params.recipeId)
  const calculatorRecipe = useCalculatorRecipe()
  const [isHeaderSolid, setIsHeaderSolid] = useState(false)

  useEffect(() => {
    analytics.track('recipe_opened')
  }, [analytics])

  if (!recipe) return <MissingRecipe />

  function openCalculator() {
    calculatorStore.selectRecipe(calculatorRecipe, recipe)
    navigation.navigate('Calculator')
  }

  return (
    <Screen>
      <View style={styles.fill}>
        <RecipeHeader title={formatter.formatTitle(recipe)} isSolid={isHeaderSolid} />
        <ScrollPage
          leading={<CatalogImage imageUrl={recipe.imageUrl} style={styles.image} />}
          footer={<Button label={t('recipe.calculate')} onPress={openCalculator} />}
          scrollEventThrottle={32}
          onScroll={event => setIsHeaderSolid(event.nativeEvent.contentOffset.y > SOLID_HEADER_SCROLL_OFFSET)}
        >
          <RecipeOverview recipe={recipe} />
        </ScrollPage>
      </View>
    </Screen>
  )
})

const styles = StyleSheet.create({
  fill: { flex: 1 },
  image: { aspectRatio: 1.3 },
})
