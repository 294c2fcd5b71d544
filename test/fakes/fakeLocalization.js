// expo-localization with settings that a test can change while the app runs.
import { useSyncExternalStore } from 'react'

const listeners = new Set()
let locales
let calendars

export function setLocalization({ languageTag = 'en-GB', temperatureUnit = 'celsius', uses24hourClock = true } = {}) {
  const [languageCode, regionCode] = languageTag.split('-')
  locales = [{ languageTag, languageCode, regionCode, temperatureUnit, decimalSeparator: null }]
  calendars = [{ uses24hourClock, timeZone: 'Europe/Berlin' }]
  listeners.forEach(listener => listener())
}

function subscribe(listener) {
  listeners.add(listener)
  return () => listeners.delete(listener)
}

export const getLocales = () => locales
export const useLocales = () => useSyncExternalStore(subscribe, getLocales)
export const useCalendars = () => useSyncExternalStore(subscribe, () => calendars)
