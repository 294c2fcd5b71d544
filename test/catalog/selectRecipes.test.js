import bundledCatalog from '../../app/catalog/generated/bundledCatalog.json'
import { selectRecipes } from '../../app/catalog/selectRecipes'
import { MINIMAL_RECIPE } from '../support/domainFixtures'

const BUNDLED_IDS = ['napoletana', 'same-day', 'type-405']

it('selects the bundled recipes without a download', () => {
  expect(selectRecipes(undefined).map(({ id }) => id)).toEqual(BUNDLED_IDS)
})

it.each([
  ['the bundled catalog over an older download', -1, BUNDLED_IDS],
  ['a download of the same version', 0, ['downloaded']],
  ['a newer download', 1, ['downloaded']],
])('selects %s', (_, versionOffset, expectedIds) => {
  const catalog = {
    version: bundledCatalog.version + versionOffset,
    recipes: [{ ...MINIMAL_RECIPE, id: 'downloaded' }],
  }

  expect(selectRecipes(catalog).map(({ id }) => id)).toEqual(expectedIds)
})
