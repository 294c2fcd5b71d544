import { useWindowDimensions } from 'react-native'

const MIN_HEIGHT_FOR_PINNED_PANEL = 640
const MIN_HEIGHT_FOR_PINNED_FOOTER = 480

/** Tells which parts have room to stay pinned at the current window height and text size. The others scroll. */
export function usePinnedLayout() {
  const { height, fontScale } = useWindowDimensions()
  const scaledHeight = height / fontScale
  return {
    canPinPanel: scaledHeight >= MIN_HEIGHT_FOR_PINNED_PANEL,
    canPinFooter: scaledHeight >= MIN_HEIGHT_FOR_PINNED_FOOTER,
  }
}
