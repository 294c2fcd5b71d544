import { useCalendars, useLocales } from 'expo-localization'
import { observer } from 'mobx-react-lite'
import { createContext, useContext, useLayoutEffect, useMemo } from 'react'

import { Formatter } from '../i18n/Formatter'
import { selectLocale } from '../i18n/selectLocale'
import { useRootStore } from './StoreContext'

const FormatterContext = createContext(null)

/** Follows the phone's language, clock and time zone settings, which Android changes without a restart. */
export const FormatterProvider = observer(function FormatterProvider({ children }) {
  const rootStore = useRootStore()
  const { language, languageTag } = selectLocale(useLocales())
  const [{ uses24hourClock, timeZone }] = useCalendars()
  const { tempUnit } = rootStore.preferencesStore.prefs

  useLayoutEffect(() => {
    rootStore.setLanguage(language)
  }, [rootStore, language])

  const formatter = useMemo(
    () => new Formatter({ language, languageTag, uses24hourClock, tempUnit }),
    // eslint-disable-next-line react-hooks/exhaustive-deps -- An Intl formatter keeps the time zone of its creation.
    [language, languageTag, uses24hourClock, tempUnit, timeZone],
  )
  return <FormatterContext value={formatter}>{children}</FormatterContext>
})

/** @returns {Formatter} */
export function useFormatter() {
  return useContext(FormatterContext)
}
