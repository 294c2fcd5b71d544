import { useEffect, useRef } from 'react'

const REPEAT_DELAY_MS = 400
const REPEAT_INTERVAL_MS = 110

/** Returns Pressable props that call `action` on a tap, and repeatedly while the press is held. */
export function useRepeatWhileHeld(action) {
  const intervalIdRef = useRef()
  useEffect(() => () => clearInterval(intervalIdRef.current), [])

  return {
    delayLongPress: REPEAT_DELAY_MS,
    onPress: action,
    onLongPress: () => {
      action()
      intervalIdRef.current = setInterval(action, REPEAT_INTERVAL_MS)
    },
    onPressOut: () => clearInterval(intervalIdRef.current),
  }
}
