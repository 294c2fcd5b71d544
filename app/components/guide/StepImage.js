import { StyleSheet } from 'react-native'

import { STEP_ILLUSTRATIONS } from '../../style/illustrations'
import { RADIUS } from '../../style/tokens'
import { CatalogImage } from '../recipe/CatalogImage'

/** Shows the step's own image, else its bundled illustration, else (as on the bake step) the recipe's image. */
export function StepImage({ recipe, step }) {
  const illustration = STEP_ILLUSTRATIONS.get(step.illustrationId)
  const imageUrl = step.imageUrl || (illustration ? null : recipe.imageUrl)
  return <CatalogImage imageUrl={imageUrl} fallbackSource={illustration} style={styles.image} />
}

const styles = StyleSheet.create({
  // The image takes the height that the text leaves over.
  image: { flexGrow: 1, minHeight: 120, maxHeight: 200, borderRadius: RADIUS.card },
})
