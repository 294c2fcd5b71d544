import { parseCatalog } from '../api/parseCatalog'
import { STORAGE_KEYS } from '../domain/storageFormat'

// The catalog is stored as it is, not through React Query's persister, which stores that library's internal state and
// drops it after a failed read or refetch. A storage error is ignored, because the catalog can be downloaded again.

/** Returns the last downloaded catalog, or null. */
export function readCachedCatalog(storage) {
  return storage.read(STORAGE_KEYS.catalogCache, isValidCatalog).then(
    ({ value }) => value,
    () => null,
  )
}

export function writeCachedCatalog(storage, catalog) {
  return storage.write(STORAGE_KEYS.catalogCache, catalog).catch(() => {})
}

function isValidCatalog(catalog) {
  return parseCatalog(catalog).recipes.length === catalog.recipes.length
}
