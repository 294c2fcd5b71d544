import { observer } from 'mobx-react-lite'
import { useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import { EmptyState } from '../components/core/EmptyState'
import { Header } from '../components/core/Header'
import { LoadingIndicator } from '../components/core/LoadingIndicator'
import { Notice } from '../components/core/Notice'
import { Screen } from '../components/core/Screen'
import { ScrollPage } from '../components/core/ScrollPage'
import { BakeList } from '../components/history/BakeList'
import { DeleteBakeDialog } from '../components/history/DeleteBakeDialog'
import { useRootStore } from '../context/StoreContext'
import { SPACING } from '../style/tokens'

export const HistoryScreen = observer(function HistoryScreen({ navigation }) {
  const { t } = useTranslation()
  const { historyStore } = useRootStore()
  const [bakeToDelete, setBakeToDelete] = useState(null)

  useEffect(() => {
    historyStore.loadAll()
  }, [historyStore])

  return (
    <Screen header={<Header title={t('history.title')} />}>
      {historyStore.corruptBakeCount > 0 && (
        <Notice text={t('history.corrupt', { count: historyStore.corruptBakeCount })} style={styles.notice} />
      )}
      <HistoryContent onStart={() => navigation.navigate('Recipes')} onDelete={setBakeToDelete} />
      {bakeToDelete && <DeleteBakeDialog bake={bakeToDelete} onClose={() => setBakeToDelete(null)} />}
    </Screen>
  )
})

const HistoryContent = observer(function HistoryContent({ onStart, onDelete }) {
  const { t } = useTranslation()
  const { historyStore } = useRootStore()

  if (historyStore.loadStatus === 'failed') {
    return (
      <ScrollPage>
        <EmptyState
          title={t('history.loadFailed')}
          text={t('storage.loadFailedText')}
          actionLabel={t('common.tryAgain')}
          onAction={() => historyStore.loadAll()}
        />
      </ScrollPage>
    )
  }
  if (historyStore.bakes.length > 0) return <BakeList bakes={historyStore.bakes} onDelete={onDelete} />
  if (historyStore.loadStatus === 'partial') return <LoadingIndicator label={t('history.loading')} />
  return (
    <ScrollPage>
      <EmptyState title={t('history.empty')} actionLabel={t('home.start')} onAction={onStart} />
    </ScrollPage>
  )
})

const styles = StyleSheet.create({
  notice: { margin: SPACING.lg, marginBottom: 0 },
})
