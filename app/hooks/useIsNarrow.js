import { useWindowDimensions } from 'react-native'

const MIN_REGULAR_WIDTH = 360

/** True if the window is narrower than `minWidth` at the current text size: a small phone, or large text. */
export function useIsNarrow(minWidth = MIN_REGULAR_WIDTH) {
  const { width, fontScale } = useWindowDimensions()
  return width / fontScale < minWidth
}
