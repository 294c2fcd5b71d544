import { LANGUAGES } from '.'

/** Returns the first of the phone's preferred locales whose language the app has, else English. */
export function selectLocale(deviceLocales) {
  const locale = deviceLocales.find(({ languageCode }) => LANGUAGES.includes(languageCode))
  if (!locale) return { language: 'en', languageTag: 'en-GB' }

  // Android appends preferences as a Unicode extension. `-u-nu-arab` would select digits that `parseDecimal` rejects.
  const [languageTag] = locale.languageTag.split('-u-')
  return { language: locale.languageCode, languageTag }
}
