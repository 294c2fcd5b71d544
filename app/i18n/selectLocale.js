import { LANGUAGES } from '.'

/** Returns the first of the phone's preferred locales whose language the app has, else English. */
export function selectLocale(deviceLocales) {
  const locale = deviceLocales.find(({ languageCode }) => LANGUAGES.includes(languageCode))
  return { language: locale?.languageCode ?? 'en', languageTag: locale?.languageTag ?? 'en-GB' }
}
