import { filterRecipes } from '../../app/domain/recipeFilter'

it.each([
  ['all', [11.5, 12]],
  ['sameDay', [11.5]],
  ['longFerment', [12]],
])('keeps under the filter %s the recommended rise times %j', (filter, expectedRiseHours) => {
  const recipes = [11.5, 12].map(recommendedRiseH => ({ minRiseH: 8, maxRiseH: 48, recommendedRiseH }))

  expect(filterRecipes(recipes, filter).map(recipe => recipe.recommendedRiseH)).toEqual(expectedRiseHours)
})
