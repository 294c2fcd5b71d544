import { QueryClientProvider } from '@tanstack/react-query'
import { getLocales } from 'expo-localization'
import { StatusBar } from 'expo-status-bar'
import { setBackgroundColorAsync } from 'expo-system-ui'
import { useEffect, useState } from 'react'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { PaperProvider } from 'react-native-paper'
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context'

import { createQueryClient } from './api/queryClient'
import { SvgIcon } from './components/core/SvgIcon'
import { DoubleTapGuardProvider } from './context/DoubleTapGuardContext'
import { FormatterProvider } from './context/FormatterContext'
import { PagerContext } from './context/PagerContext'
import { StoreContext } from './context/StoreContext'
import { getRegionTempUnit } from './domain/temperature'
import { useThemes } from './hooks/useThemes'
import { AppNavigator } from './navigation/AppNavigator'
import { LaunchGate } from './navigation/LaunchGate'
import { RootStore } from './store/RootStore'

const PAPER_SETTINGS = { icon: iconProps => <SvgIcon {...iconProps} /> }

/**
 * The props are the dependencies that differ between a phone, the browser preview and the tests.
 * @param {object} props
 * @param {import('./services/reminders').Reminders} props.reminders
 * @param {import('./api/ApiClient').ApiClient} props.apiClient
 * @param {() => string} props.generateId returns a new UUID
 * @param {import('react').ComponentType} props.Pager has the interface of react-native-pager-view
 */
export function App({ reminders, apiClient, generateId, Pager }) {
  const [rootStore] = useState(
    () => new RootStore({ reminders, apiClient, generateId, regionTempUnit: getRegionTempUnit(getLocales()[0]) }),
  )
  const [queryClient] = useState(createQueryClient)
  const theme = useThemes().paper

  // The native root view shows behind screen transitions and the keyboard, and is white by default.
  useEffect(() => {
    setBackgroundColorAsync(theme.colors.background)
  }, [theme])

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <StoreContext value={rootStore}>
          <QueryClientProvider client={queryClient}>
            <PagerContext value={{ Pager }}>
              <FormatterProvider>
                <PaperProvider theme={theme} settings={PAPER_SETTINGS}>
                  <StatusBar style='auto' />
                  <LaunchGate>
                    <DoubleTapGuardProvider>
                      <AppNavigator reminders={reminders} />
                    </DoubleTapGuardProvider>
                  </LaunchGate>
                </PaperProvider>
              </FormatterProvider>
            </PagerContext>
          </QueryClientProvider>
        </StoreContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  )
}
