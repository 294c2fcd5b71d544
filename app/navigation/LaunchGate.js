import { useFonts } from 'expo-font'
import { observer } from 'mobx-react-lite'
import { useEffect } from 'react'
import { ErrorBoundary } from 'react-error-boundary'
import { useTranslation } from 'react-i18next'

import { useRootStore } from '../context/StoreContext'
import { useCachedCatalogQuery, useCatalogQuery } from '../hooks/useCatalog'
import { ErrorScreen } from '../screens/ErrorScreen'
import { FONT_FILES } from '../style/fonts'

/** Renders `children` once fonts and stored state have loaded. The splash screen covers the wait. */
export const LaunchGate = observer(function LaunchGate({ children }) {
  const { t } = useTranslation()
  const rootStore = useRootStore()
  const [areFontsLoaded, fontError] = useFonts(FONT_FILES)
  const { isPending: isReadingCatalog } = useCachedCatalogQuery()
  // Starts the launch's catalog request. Nothing waits for it.
  useCatalogQuery()

  useEffect(() => {
    rootStore.load()
  }, [rootStore])

  if (rootStore.loadStatus === 'loading' || isReadingCatalog || !(areFontsLoaded || fontError)) return null
  if (rootStore.loadStatus === 'failed') {
    return (
      <ErrorScreen
        title={t('storage.loadFailedTitle')}
        text={t('storage.loadFailedText')}
        onRetry={() => rootStore.load()}
      />
    )
  }
  return (
    <ErrorBoundary
      // The retry opens Home, in case Guide caused the error.
      onReset={() => rootStore.bakeStore.setGuideOpen(false)}
      fallbackRender={({ resetErrorBoundary }) => (
        <ErrorScreen title={t('crash.title')} text={t('crash.text')} onRetry={() => resetErrorBoundary()} />
      )}
    >
      {children}
    </ErrorBoundary>
  )
})
