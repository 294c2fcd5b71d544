import { useQuery } from '@tanstack/react-query'
import { useMemo } from 'react'

import { readCachedCatalog, writeCachedCatalog } from '../catalog/catalogCache'
import { GENERIC_RECIPE } from '../catalog/genericRecipe'
import { selectRecipes } from '../catalog/selectRecipes'
import { useRootStore } from '../context/StoreContext'
import { MINUTE_MS } from '../domain/duration'

const STALE_TIME_MS = 5 * MINUTE_MS

/** The catalog request. Only a valid response replaces the cached catalog. */
export function useCatalogQuery() {
  const { apiClient, storage } = useRootStore()

  async function downloadCatalog() {
    const catalog = await apiClient.fetchCatalog()
    await writeCachedCatalog(storage, catalog)
    return catalog
  }

  return useQuery({ queryKey: ['catalog'], queryFn: downloadCatalog, staleTime: STALE_TIME_MS })
}

/** The catalog that an earlier launch has stored. It is read once. */
export function useCachedCatalogQuery() {
  const { storage } = useRootStore()
  return useQuery({ queryKey: ['cachedCatalog'], queryFn: () => readCachedCatalog(storage), staleTime: Infinity })
}

/** Returns the latest catalog that was ever downloaded, or undefined. */
export function useDownloadedCatalog() {
  const { data: catalog } = useCatalogQuery()
  const { data: cachedCatalog } = useCachedCatalogQuery()
  return catalog ?? cachedCatalog ?? undefined
}

/** Returns the bundled or cached recipes at once, whatever the state of the request. */
export function useRecipes() {
  const catalog = useDownloadedCatalog()
  return useMemo(() => selectRecipes(catalog), [catalog])
}

/** Returns the recipe with `recipeId`, or undefined if it is not in the catalog. */
export function useRecipe(recipeId) {
  return useRecipes().find(({ id }) => id === recipeId)
}

/** Requires an observer component. */
export function useCalculatorRecipe() {
  return useRecipe(useRootStore().calculatorStore.settings.lastRecipeId) ?? GENERIC_RECIPE
}
