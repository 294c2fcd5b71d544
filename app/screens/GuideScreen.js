import { observer } from 'mobx-react-lite'

import { Guide } from '../components/guide/Guide'
import { useRootStore } from '../context/StoreContext'
import { useScreenRecord } from '../hooks/useScreenRecord'

export const GuideScreen = observer(function GuideScreen() {
  const { bakeStore } = useRootStore()
  const bake = useScreenRecord(bakeStore.bake)
  return bake && <Guide bake={bake} hasEnded={bakeStore.bake === null} />
})
