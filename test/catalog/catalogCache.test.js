import { readCachedCatalog, writeCachedCatalog } from '../../app/catalog/catalogCache'
import { Storage } from '../../app/services/storage'
import catalog from '../../dev/fakeServer/catalog.json'
import { StorageFaults } from '../support/StorageFaults'

let storageFaults

beforeEach(() => {
  storageFaults = new StorageFaults()
})

it('reads the catalog that an earlier launch has written', async () => {
  await writeCachedCatalog(new Storage(), catalog)

  expect(await readCachedCatalog(new Storage())).toEqual(catalog)
})

it('reads null if nothing is cached', async () => {
  expect(await readCachedCatalog(new Storage())).toBeNull()
})

it('reads null if a cached recipe is corrupt', async () => {
  await writeCachedCatalog(new Storage(), { ...catalog, recipes: [...catalog.recipes, { id: 'corrupt' }] })

  expect(await readCachedCatalog(new Storage())).toBeNull()
})

it('reads null if storage rejects the read', async () => {
  await writeCachedCatalog(new Storage(), catalog)
  storageFaults.unreadableKeyPattern = /catalogCache/

  expect(await readCachedCatalog(new Storage())).toBeNull()
})

it('keeps the previous catalog if storage rejects the write', async () => {
  await writeCachedCatalog(new Storage(), catalog)
  storageFaults.isFull = true

  await writeCachedCatalog(new Storage(), { ...catalog, version: 4 })

  expect(await readCachedCatalog(new Storage())).toMatchObject({ version: 3 })
})
