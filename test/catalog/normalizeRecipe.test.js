import { normalizeRecipe } from '../../app/catalog/normalizeRecipe'
import napoletana from '../../server/panetto_server/recipes/napoletana.json'
import { MINIMAL_RECIPE, RECIPE_WITH_NULLS } from '../support/domainFixtures'

it.each([
  ['missing', MINIMAL_RECIPE],
  ['null', RECIPE_WITH_NULLS],
])('supplies defaults for %s optional fields', (_, recipe) => {
  expect(normalizeRecipe(recipe)).toMatchObject({
    imageUrl: null,
    recommendedRiseH: 24,
    recommendedRoomTempC: 20,
    ovenTempC: 250,
    flourName: 'Flour',
    translations: { de: { title: 'Napoletana', flourName: 'Mehl' } },
    steps: [{ title: 'Mix', illustrationId: 'mix', translations: { de: { title: 'Mischen' } } }],
  })
})

it.each([
  [2, 4, 4],
  [36, 72, 36],
])('clamps the default rise time to the range %d–%d h', (minRiseH, maxRiseH, expectedRiseH) => {
  expect(normalizeRecipe({ ...MINIMAL_RECIPE, minRiseH, maxRiseH }).recommendedRiseH).toBe(expectedRiseH)
})

it('keeps every field of a complete recipe', () => {
  expect(normalizeRecipe(napoletana)).toMatchObject(napoletana)
})

it('sorts the steps by index and renumbers them from 0', () => {
  const steps = [
    { index: 10, kind: 'bake', text: 'Bake.' },
    { index: 2, kind: 'mix', text: 'Mix.' },
  ]

  expect(normalizeRecipe({ ...MINIMAL_RECIPE, steps }).steps).toMatchObject([
    { index: 0, kind: 'mix' },
    { index: 1, kind: 'bake' },
  ])
})
