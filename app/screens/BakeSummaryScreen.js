import { observer } from 'mobx-react-lite'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { Button } from '../components/core/Button'
import { Header } from '../components/core/Header'
import { IconButton } from '../components/core/IconButton'
import { Screen } from '../components/core/Screen'
import { ScrollPage } from '../components/core/ScrollPage'
import { BakeSummary } from '../components/history/BakeSummary'
import { DeleteBakeDialog } from '../components/history/DeleteBakeDialog'
import { useFormatter } from '../context/FormatterContext'
import { useRootStore } from '../context/StoreContext'
import { useScreenRecord } from '../hooks/useScreenRecord'

export const BakeSummaryScreen = observer(function BakeSummaryScreen({ navigation, route }) {
  const { t } = useTranslation()
  const formatter = useFormatter()
  const { calculatorStore, historyStore } = useRootStore()
  const bake = useScreenRecord(historyStore.bakes.find(({ id }) => id === route.params.bakeId))
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false)
  if (!bake) return null

  function repeatBake() {
    calculatorStore.applyPreset(bake.inputs)
    navigation.navigate('Calculator')
  }

  return (
    <Screen
      header={
        <Header
          title={formatter.formatDate(Date.parse(bake.finishedAt))}
          trailing={
            <IconButton
              icon='trash-can-outline'
              color='textMuted'
              label={t('common.delete')}
              onPress={() => setIsConfirmingDelete(true)}
            />
          }
        />
      }
    >
      <ScrollPage footer={<Button label={t('history.bakeAgain')} onPress={repeatBake} />}>
        <BakeSummary bake={bake} />
      </ScrollPage>
      {isConfirmingDelete && <DeleteBakeDialog bake={bake} onClose={() => setIsConfirmingDelete(false)} />}
    </Screen>
  )
})
