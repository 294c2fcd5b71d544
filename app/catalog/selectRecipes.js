import bundledCatalog from './generated/bundledCatalog.json'
import { normalizeRecipe } from './normalizeRecipe'

/** Returns the recipes of the catalog with the higher version. `downloadedCatalog` wins a tie. */
export function selectRecipes(downloadedCatalog) {
  const usesDownload = downloadedCatalog !== undefined && downloadedCatalog.version >= bundledCatalog.version
  return (usesDownload ? downloadedCatalog : bundledCatalog).recipes.map(normalizeRecipe)
}
