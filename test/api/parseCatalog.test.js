import { parseCatalog } from '../../app/api/parseCatalog'
import bundledCatalog from '../../app/catalog/generated/bundledCatalog.json'
import { MINIMAL_RECIPE, RECIPE_WITH_NULLS } from '../support/domainFixtures'

const [STEP] = MINIMAL_RECIPE.steps

it.each([
  ['no optional fields', MINIMAL_RECIPE],
  ['explicit nulls', RECIPE_WITH_NULLS],
  [
    'unknown fields',
    { ...MINIMAL_RECIPE, preferment: 'biga', translations: { it: {} }, steps: [{ ...STEP, videoUrl: '/a' }] },
  ],
])('accepts a recipe with %s', (_, recipe) => {
  expect(parseCatalog({ version: 3, recipes: [recipe] })).toEqual({ version: 3, recipes: [recipe] })
})

it('accepts every bundled recipe', () => {
  expect(parseCatalog(bundledCatalog).recipes).toHaveLength(3)
})

it.each([
  ['no title', { title: undefined }],
  ['an unknown style', { style: 'detroit' }],
  ['a number given as text', { defaultSalt: '2.8' }],
  ['a hydration outside the calculator range', { defaultHydration: 95 }],
  ['an inverted rise range', { minRiseH: 48, maxRiseH: 8 }],
  ['no steps', { steps: [] }],
  ['an unknown step kind', { steps: [{ ...STEP, kind: 'chill' }] }],
  ['a negative duration', { steps: [{ ...STEP, durationMin: -5 }] }],
  ['a duplicate ID', { id: 'napoletana', title: 'Duplicate' }],
])('skips a recipe with %s and keeps the others', (_, changes) => {
  const recipes = [MINIMAL_RECIPE, { ...MINIMAL_RECIPE, id: 'other', ...changes }]

  expect(parseCatalog({ version: 3, recipes }).recipes).toEqual([MINIMAL_RECIPE])
})

it.each([null, '', { version: 3 }, { version: '3', recipes: [] }])('throws for the body %j', body => {
  expect(() => parseCatalog(body)).toThrow('Catalog must be an object')
})

it('throws if no recipe is valid', () => {
  expect(() => parseCatalog({ version: 3, recipes: [null] })).toThrow('Catalog version 3 has no valid recipe')
})

it('throws for a catalog above the 2 MB that Android can read back', () => {
  const recipe = { ...MINIMAL_RECIPE, description: '€'.repeat(700_000) }

  expect(() => parseCatalog({ version: 3, recipes: [recipe] })).toThrow(/^Catalog length \d+ exceeds/)
})
