import { useSyncExternalStore } from 'react'
import { Keyboard } from 'react-native'

function subscribeToKeyboard(listener) {
  const subscriptions = ['keyboardDidShow', 'keyboardDidHide'].map(name => Keyboard.addListener(name, listener))
  return () => subscriptions.forEach(subscription => subscription.remove())
}

/** Returns 0 while the keyboard is closed. */
export function useKeyboardHeight() {
  return useSyncExternalStore(subscribeToKeyboard, () => (Keyboard.isVisible() ? Keyboard.metrics().height : 0))
}
