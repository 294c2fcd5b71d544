import AsyncStorage from '@react-native-async-storage/async-storage'
import { persistQueryClientRestore, persistQueryClientSave } from '@tanstack/react-query-persist-client'

import { createPersistOptions, createQueryClient } from '../../app/catalog/catalogCache'
import { Storage } from '../../app/services/storage'
import { MINIMAL_RECIPE } from '../support/domainFixtures'

const CATALOG = { version: 3, recipes: [MINIMAL_RECIPE] }
const QUERY_KEY = ['catalog']

const fetchWhileOffline = () => Promise.reject(new Error('Network Error'))

function createCache() {
  return { queryClient: createQueryClient(), ...createPersistOptions(new Storage()) }
}

async function fetchAndPersist(cache, queryFn) {
  await cache.queryClient.prefetchQuery({ queryKey: QUERY_KEY, queryFn })
  await persistQueryClientSave(cache)
}

async function restoreCatalog() {
  const cache = createCache()
  await persistQueryClientRestore(cache)
  return cache.queryClient.getQueryData(QUERY_KEY)
}

let cache

beforeEach(async () => {
  cache = createCache()
  await fetchAndPersist(cache, () => CATALOG)
})

it('restores the catalog 30 days later', async () => {
  jest.setSystemTime(Date.now() + 30 * 86_400_000)

  expect(await restoreCatalog()).toEqual(CATALOG)
})

it('keeps the catalog after a failed refetch', async () => {
  await fetchAndPersist(cache, fetchWhileOffline)

  expect(await restoreCatalog()).toEqual(CATALOG)
})

it('does not overwrite a catalog that was not restored with an empty snapshot', async () => {
  await fetchAndPersist(createCache(), fetchWhileOffline)

  expect(await restoreCatalog()).toEqual(CATALOG)
})

it('keeps the catalog when React Query requests its removal', async () => {
  await cache.persister.removeClient()

  expect(await restoreCatalog()).toEqual(CATALOG)
})

it('does not restore a catalog with a corrupt recipe', async () => {
  const text = await AsyncStorage.getItem('catalogCache')
  await AsyncStorage.setItem('catalogCache', text.replace('"steps"', '"corrupt"'))

  expect(await restoreCatalog()).toBeUndefined()
})
