import { selectLocale } from '../../app/i18n/selectLocale'

it.each([
  [['de-DE'], 'de', 'de-DE'],
  [['de-CH'], 'de', 'de-CH'],
  [['de'], 'de', 'de'],
  [['en-DE', 'de-DE'], 'en', 'en-DE'],
  [['en-150'], 'en', 'en-150'],
  [['en-US-u-mu-celsius'], 'en', 'en-US'],
  [['de-DE-u-fw-mon-nu-arab'], 'de', 'de-DE'],
  [['fr-CH', 'de-CH', 'en-US'], 'de', 'de-CH'],
  [['zh-Hans-CN'], 'en', 'en-GB'],
])('maps the preferred locales %j to language %s and tag %s', (deviceTags, language, languageTag) => {
  const deviceLocales = deviceTags.map(tag => ({ languageTag: tag, languageCode: tag.split('-')[0] }))

  expect(selectLocale(deviceLocales)).toEqual({ language, languageTag })
})
