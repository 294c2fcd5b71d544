import { useIsFocused } from '@react-navigation/native'
import { useKeepAwake } from 'expo-keep-awake'
import { observer } from 'mobx-react-lite'

import { useRootStore } from '../../context/StoreContext'

/** Keeps the screen on during an untimed step, and while a timer is about to end. */
export const KeepAwake = observer(function KeepAwake() {
  const isFocused = useIsFocused()
  const { bakeStore } = useRootStore()
  return isFocused && bakeStore.shouldKeepScreenAwake ? <WakeLock /> : null
})

function WakeLock() {
  // Releasing the lock rejects on Android if the activity is already gone.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true })
  return null
}
