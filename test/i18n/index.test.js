const { PluralRules } = Intl

let i18n

// Hermes has no Intl.PluralRules. The module is loaded after the deletion, because i18next caches plural rules.
beforeAll(() => {
  delete Intl.PluralRules
  i18n = require('../../app/i18n').i18n
})

afterAll(() => {
  Intl.PluralRules = PluralRules
})

it.each([
  ['en', 1, '1 star'],
  ['en', 4, '4 stars'],
  ['de', 0, '0 Sterne'],
  ['de', 1, '1 Stern'],
  ['de', 4, '4 Sterne'],
])('selects the %s plural form of %d without Intl.PluralRules', (language, count, expectedText) => {
  expect(i18n.t('rating.stars', { lng: language, count })).toBe(expectedText)
})

it('does not escape HTML characters in an interpolated value', () => {
  expect(i18n.t('guide.next', { title: 'Stretch & fold' })).toBe('Next: Stretch & fold')
})
