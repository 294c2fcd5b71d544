import { useWindowDimensions } from 'react-native'

import { clamp } from '../domain/number'

// The header, the card's text and button, and the shortcut bar.
const RESERVED_HEIGHT = 540

/** Sizes the image of a Home card so that the card's button is visible without scrolling on a small phone too. */
export function useCardImageStyle() {
  return { height: clamp(useWindowDimensions().height - RESERVED_HEIGHT, 102, 250) }
}
