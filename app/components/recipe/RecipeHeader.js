import { StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { SPACING } from '../../style/tokens'
import { BackButton } from '../core/BackButton'
import { EdgeFade } from '../core/EdgeFade'
import { Header } from '../core/Header'

/** Floats over the recipe image as a back button, and becomes the regular header once `isSolid`. */
export function RecipeHeader({ title, isSolid }) {
  const insets = useSafeAreaInsets()

  if (isSolid) {
    return (
      <View style={styles.header}>
        <Header title={title} />
      </View>
    )
  }
  return (
    <>
      {/* Keeps the status bar readable over light and dark images alike. */}
      <EdgeFade edge='top' height={insets.top * 1.3} />
      <BackButton fill='background' style={[styles.backButton, { top: insets.top + SPACING.xs }]} />
    </>
  )
}

const styles = StyleSheet.create({
  header: { position: 'absolute', top: 0, left: 0, right: 0, zIndex: 1 },
  backButton: { position: 'absolute', left: SPACING.md, zIndex: 1 },
})
