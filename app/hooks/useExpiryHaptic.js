import { reaction } from 'mobx'
import { useEffect } from 'react'

import { useRootStore } from '../context/StoreContext'
import { playSuccessHaptic } from '../services/haptics'

export function useExpiryHaptic() {
  const { bakeStore } = useRootStore()

  useEffect(
    () =>
      reaction(
        () => bakeStore.timerStatus,
        timerStatus => timerStatus === 'expired' && playSuccessHaptic(),
      ),
    [bakeStore],
  )
}
