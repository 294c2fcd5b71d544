import { observer } from 'mobx-react-lite'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { Button } from '../components/core/Button'
import { EmptyState } from '../components/core/EmptyState'
import { Screen } from '../components/core/Screen'
import { ScrollPage } from '../components/core/ScrollPage'
import { Section } from '../components/core/Section'
import { BakeRow } from '../components/history/BakeRow'
import { ActiveBakeCard } from '../components/home/ActiveBakeCard'
import { CorruptDataNotice } from '../components/home/CorruptDataNotice'
import { HomeHeader } from '../components/home/HomeHeader'
import { NextBakeCard } from '../components/home/NextBakeCard'
import { ShortcutBar } from '../components/home/ShortcutBar'
import { useRootStore } from '../context/StoreContext'
import { SPACING } from '../style/tokens'

export function HomeScreen({ navigation }) {
  const [shortcutBarHeight, setShortcutBarHeight] = useState(0)

  return (
    <Screen header={<HomeHeader />}>
      <ScrollPage contentStyle={{ paddingTop: SPACING.xs, paddingBottom: shortcutBarHeight + SPACING.lg }}>
        <CorruptDataNotice />
        <HomeContent onStart={() => navigation.navigate('Recipes')} />
      </ScrollPage>
      <ShortcutBar onHeightChange={setShortcutBarHeight} />
    </Screen>
  )
}

const HomeContent = observer(function HomeContent({ onStart }) {
  const { t } = useTranslation()
  const { bakeStore, historyStore } = useRootStore()
  const [lastBake] = historyStore.bakes

  if (bakeStore.bake) {
    return (
      <>
        <ActiveBakeCard bake={bakeStore.bake} />
        <Button variant='link' icon='plus' label={t('home.start')} onPress={onStart} />
      </>
    )
  }
  if (lastBake) {
    return (
      <>
        <NextBakeCard onStart={onStart} />
        <Section title={t('home.lastBake')}>
          <BakeRow bake={lastBake} />
        </Section>
      </>
    )
  }
  return <EmptyState title={t('home.hint')} actionLabel={t('home.start')} onAction={onStart} imageScale={0.34} />
})
