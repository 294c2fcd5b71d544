import { useState } from 'react'

export const DOUBLE_TAP_INTERVAL_MS = 350

function createDoubleTapGuard() {
  let isLocked = false

  /** Runs `action`, then ignores all guarded presses for a moment unless `isRepeatable`. */
  return function guardPress(action, { isRepeatable = false } = {}) {
    if (isLocked) return
    if (!isRepeatable) {
      isLocked = true
      setTimeout(() => (isLocked = false), DOUBLE_TAP_INTERVAL_MS)
    }
    action()
  }
}

/** The second tap of a double tap would land on whichever button has replaced the first one. */
export function useDoubleTapGuard() {
  const [guardPress] = useState(createDoubleTapGuard)
  return guardPress
}
