import { listIngredients } from '../../app/domain/ingredients'

it.each([
  [0, ['flour', 'water', 'salt']],
  [11.8, ['flour', 'water', 'salt', 'oil']],
])('lists a dough with %d g of oil as %j', (oilG, expectedNames) => {
  const ingredients = listIngredients({ flourG: 588, waterG: 382, saltG: 17.6, oilG })

  expect(ingredients.map(({ name }) => name)).toEqual(expectedNames)
})
