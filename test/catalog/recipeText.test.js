import { fillPlaceholders, getLocalizedText } from '../../app/catalog/recipeText'

it.each([
  ['title', 'en', 'Fold'],
  ['title', 'de', 'Falten'],
  ['text', 'de', 'Fold the dough.'],
  ['readinessText', 'de', null],
])('returns the %s of a partly translated step in %s as %p', (field, language, expectedText) => {
  const step = { title: 'Fold', text: 'Fold the dough.', translations: { de: { title: 'Falten', text: null } } }

  expect(getLocalizedText(step, field, language)).toBe(expectedText)
})

it.each([
  ['{{pizzaCount}} of {{ pizzaCount }}', '4 of 4'],
  ['{{panSize}}', '{{panSize}}'],
  ['{{constructor}}', '{{constructor}}'],
])('fills %j as %j', (text, expectedText) => {
  expect(fillPlaceholders(text, { pizzaCount: 4 })).toBe(expectedText)
})
