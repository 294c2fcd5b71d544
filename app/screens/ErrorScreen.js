import { hide as hideSplashScreen } from 'expo-splash-screen'
import { useEffect } from 'react'
import { useTranslation } from 'react-i18next'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { EmptyState } from '../components/core/EmptyState'
import { Screen } from '../components/core/Screen'
import { ScrollPage } from '../components/core/ScrollPage'

/** Replaces the navigator after a render error or a failed read of the stored state. */
export function ErrorScreen({ title, text, onRetry }) {
  const { t } = useTranslation()
  const insets = useSafeAreaInsets()

  useEffect(() => {
    hideSplashScreen()
  }, [])

  return (
    <Screen>
      <ScrollPage contentStyle={{ paddingTop: insets.top }}>
        <EmptyState title={title} text={text} actionLabel={t('common.tryAgain')} onAction={onRetry} />
      </ScrollPage>
    </Screen>
  )
}
