import { FlashList } from '@shopify/flash-list'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { RefreshControl, StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { filterRecipes } from '../../domain/recipeFilter'
import { useCatalogQuery, useRecipes } from '../../hooks/useCatalog'
import { useColors } from '../../hooks/useColors'
import { SPACING } from '../../style/tokens'
import { EmptyState } from '../core/EmptyState'
import { CatalogLoadingIndicator } from './CatalogLoadingIndicator'
import { CatalogNotice } from './CatalogNotice'
import { RecipeCard } from './RecipeCard'
import { RecipeFilters } from './RecipeFilters'

export function RecipeList() {
  const { t } = useTranslation()
  const colors = useColors()
  const insets = useSafeAreaInsets()
  const recipes = useRecipes()
  const { refetch } = useCatalogQuery()
  const [filter, setFilter] = useState('all')
  const [refreshStatus, setRefreshStatus] = useState('idle')

  async function refreshCatalog() {
    setRefreshStatus('pending')
    await refetch()
    setRefreshStatus('settled')
  }

  return (
    <FlashList
      data={filterRecipes(recipes, filter)}
      keyExtractor={recipe => recipe.id}
      renderItem={({ item }) => <RecipeCard recipe={item} />}
      // Scroll anchoring would move the filters off the screen when a filter change prepends recipes.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingBottom: insets.bottom }}
      refreshControl={
        <RefreshControl
          refreshing={refreshStatus === 'pending'}
          onRefresh={refreshCatalog}
          tintColor={colors.accent}
          colors={[colors.accent]}
          progressBackgroundColor={colors.surfaceRaised}
        />
      }
      ListHeaderComponent={
        <>
          <RecipeFilters value={filter} onChange={setFilter} />
          <CatalogNotice hasRequestedRefresh={refreshStatus === 'settled'} />
        </>
      }
      ListEmptyComponent={
        <View style={styles.emptyState}>
          <EmptyState
            title={t('recipes.emptyFilter')}
            actionLabel={t('recipes.showAll')}
            onAction={() => setFilter('all')}
          />
        </View>
      }
      ListFooterComponent={CatalogLoadingIndicator}
    />
  )
}

const styles = StyleSheet.create({
  emptyState: { padding: SPACING.lg, paddingTop: '16%' },
})
