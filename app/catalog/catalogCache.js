import { QueryClient } from '@tanstack/react-query'

import { parseCatalog } from '../api/parseCatalog'
import { STORAGE_KEYS } from '../domain/storageFormat'

export function createQueryClient() {
  // Retries would stretch the 10 s timeout to about 47 s, and the default network mode can pause a query for ever.
  return new QueryClient({ defaultOptions: { queries: { retry: false, networkMode: 'always', gcTime: Infinity } } })
}

/** Returns persistence options under which only a successful download replaces the cached catalog. */
export function createPersistOptions(storage) {
  return {
    maxAge: Infinity,
    // The default predicate drops a query from the snapshot when its last refetch has failed.
    dehydrateOptions: { shouldDehydrateQuery: query => query.state.data !== undefined },
    persister: {
      async persistClient(snapshot) {
        if (snapshot.clientState.queries.length > 0) await storage.write(STORAGE_KEYS.catalogCache, snapshot)
      },
      async restoreClient() {
        return (await storage.read(STORAGE_KEYS.catalogCache, isValidSnapshot)).value
      },
      // React Query calls this after a failed read, which must not delete the cached catalog.
      removeClient() {},
    },
  }
}

function isValidSnapshot({ clientState }) {
  return clientState.queries.every(({ state }) => parseCatalog(state.data).recipes.length === state.data.recipes.length)
}
