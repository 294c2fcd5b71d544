import { createInstance } from 'i18next'
import { initReactI18next } from 'react-i18next'

import de from './de.json'
import en from './en.json'

export const LANGUAGES = ['en', 'de']

export const i18n = createInstance()

i18n.use(initReactI18next).init({
  resources: { en: { translation: en }, de: { translation: de } },
  lng: 'en',
  fallbackLng: 'en',
  initAsync: false,
  // React Native renders text, not HTML.
  interpolation: { escapeValue: false },
})
