import { useQuery } from '@tanstack/react-query'
import { useMemo } from 'react'

import { GENERIC_RECIPE } from '../catalog/genericRecipe'
import { selectRecipes } from '../catalog/selectRecipes'
import { useRootStore } from '../context/StoreContext'
import { MINUTE_MS } from '../domain/duration'

const STALE_TIME_MS = 5 * MINUTE_MS

export function useCatalogQuery(options) {
  const { apiClient } = useRootStore()
  return useQuery({
    queryKey: ['catalog'],
    queryFn: () => apiClient.fetchCatalog(),
    staleTime: STALE_TIME_MS,
    ...options,
  })
}

/** Returns the bundled or cached recipes at once, whatever the state of the request. */
export function useRecipes() {
  const { data } = useCatalogQuery()
  return useMemo(() => selectRecipes(data), [data])
}

/** Returns the recipe with `recipeId`, or undefined if it is not in the catalog. */
export function useRecipe(recipeId) {
  return useRecipes().find(({ id }) => id === recipeId)
}

/** Requires an observer component. */
export function useCalculatorRecipe() {
  return useRecipe(useRootStore().calculatorStore.settings.lastRecipeId) ?? GENERIC_RECIPE
}
