import { useState } from 'react'

/** Tracks an action that the user waits for and that rejects when storage fails. */
export function useStorageAction(action) {
  const [status, setStatus] = useState('idle')

  async function runAction() {
    if (status === 'pending') return
    setStatus('pending')
    try {
      await action()
      setStatus('idle')
    } catch {
      setStatus('failed')
    }
  }

  return { runAction, hasFailed: status === 'failed' }
}
