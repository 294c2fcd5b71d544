import { useWindowDimensions } from 'react-native'

import { useKeyboardHeight } from './useKeyboardHeight'

const MIN_HEIGHT_FOR_ONE_PINNED_PART = 480
const MIN_HEIGHT_FOR_TWO_PINNED_PARTS = 640

/**
 * Tells which parts have room to stay pinned at the current window height and text size. The others scroll.
 * With room for only one, that is the footer, or the panel while the keyboard is open.
 */
export function usePinnedLayout() {
  const { height, fontScale } = useWindowDimensions()
  const keyboardHeight = useKeyboardHeight()
  const scaledHeight = (height - keyboardHeight) / fontScale
  const canPinOnePart = scaledHeight >= MIN_HEIGHT_FOR_ONE_PINNED_PART

  if (keyboardHeight > 0) return { canPinPanel: canPinOnePart, canPinFooter: false }
  return { canPinPanel: scaledHeight >= MIN_HEIGHT_FOR_TWO_PINNED_PARTS, canPinFooter: canPinOnePart }
}
