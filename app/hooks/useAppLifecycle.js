import { focusManager } from '@tanstack/react-query'
import { useEffect } from 'react'
import { AppState } from 'react-native'

import { useRootStore } from '../context/StoreContext'

/** Tells the stores and React Query when the app enters and leaves the foreground. */
export function useAppLifecycle() {
  const rootStore = useRootStore()

  useEffect(() => {
    const subscription = AppState.addEventListener('change', appState => {
      const isActive = appState === 'active'
      focusManager.setFocused(isActive)
      if (isActive) rootStore.enterForeground()
      else rootStore.leaveForeground()
    })
    return () => subscription.remove()
  }, [rootStore])
}
