import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { usePinnedLayout } from '../../hooks/usePinnedLayout'
import { SPACING } from '../../style/tokens'
import { Footer } from './Footer'

/**
 * Scrolling content with the page margin. `leading` scrolls above it at full width. `footer` is pinned below it, or
 * scrolls with it when large text or the keyboard leaves too little height.
 */
export function ScrollPage({ leading, footer, contentStyle, children, ...scrollViewProps }) {
  const insets = useSafeAreaInsets()
  const { canPinFooter } = usePinnedLayout()
  const footerElement = footer && <Footer>{footer}</Footer>

  return (
    // Edge-to-edge Android does not resize the window for the keyboard either.
    <KeyboardAvoidingView behavior='padding' style={styles.fill}>
      <ScrollView {...scrollViewProps} keyboardShouldPersistTaps='handled' contentContainerStyle={styles.grow}>
        {leading}
        <View style={[styles.content, !footer && { paddingBottom: insets.bottom + SPACING.lg }, contentStyle]}>
          {children}
        </View>
        {!canPinFooter && footerElement}
      </ScrollView>
      {canPinFooter && footerElement}
    </KeyboardAvoidingView>
  )
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
  content: { flexGrow: 1, gap: SPACING.lg, padding: SPACING.lg },
})
