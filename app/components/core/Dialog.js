import { useTranslation } from 'react-i18next'
import { Modal, ScrollView, StyleSheet } from 'react-native'
import { useReducedMotion } from 'react-native-reanimated'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { RADIUS, SPACING } from '../../style/tokens'
import { AppText } from './AppText'
import { Box } from './Box'
import { Button } from './Button'

/** Mount it while it is open. `children` are its buttons; Cancel and Android's back button call `onClose`. */
export function Dialog({ title, text, onClose, children }) {
  const { t } = useTranslation()
  const insets = useSafeAreaInsets()
  const animationType = useReducedMotion() ? 'none' : 'fade'
  const safeAreaStyle = { paddingTop: insets.top + SPACING.lg, paddingBottom: insets.bottom + SPACING.lg }

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={animationType}
      aria-label={title}
      onRequestClose={onClose}
    >
      <Box fill='backdrop' style={[styles.backdrop, safeAreaStyle]}>
        <Box fill='background' stroke='surface' onAccessibilityEscape={onClose} style={styles.dialog}>
          <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
            <AppText role='heading' variant='title'>
              {title}
            </AppText>
            <AppText color='textMuted' style={styles.text}>
              {text}
            </AppText>
            {children}
            <Button variant='link' label={t('common.cancel')} onPress={onClose} />
          </ScrollView>
        </Box>
      </Box>
    </Modal>
  )
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, alignItems: 'center', justifyContent: 'center', paddingHorizontal: SPACING.lg },
  dialog: { width: '100%', maxWidth: 344, flexShrink: 1, borderRadius: RADIUS.card, borderWidth: 1 },
  content: { gap: SPACING.sm, padding: 20, paddingBottom: SPACING.sm },
  text: { marginBottom: SPACING.sm },
})
