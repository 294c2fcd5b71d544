import { createContext, useContext, useState } from 'react'

export const DOUBLE_TAP_INTERVAL_MS = 350

const DoubleTapGuardContext = createContext(null)

function createDoubleTapGuard() {
  let isLocked = false

  /** Runs `action`, then ignores all guarded presses for `DOUBLE_TAP_INTERVAL_MS` unless `isRepeatable`. */
  return function guardPress(action, { isRepeatable = false } = {}) {
    if (isLocked) return
    if (!isRepeatable) {
      isLocked = true
      setTimeout(() => (isLocked = false), DOUBLE_TAP_INTERVAL_MS)
    }
    action()
  }
}

/** The second tap of a double tap would land on whichever button has replaced the first, also on the next screen. */
export function DoubleTapGuardProvider({ children }) {
  const [guardPress] = useState(createDoubleTapGuard)
  return <DoubleTapGuardContext value={guardPress}>{children}</DoubleTapGuardContext>
}

export function useDoubleTapGuard() {
  return useContext(DoubleTapGuardContext)
}
