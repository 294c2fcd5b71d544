import BottomSheet, { BottomSheetBackdrop, BottomSheetScrollView } from '@gorhom/bottom-sheet'
import { useEffect, useRef } from 'react'
import { useTranslation } from 'react-i18next'
import { BackHandler, Keyboard, StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { useColors } from '../../hooks/useColors'
import { RADIUS, SPACING, TOUCH_TARGET_SIZE } from '../../style/tokens'
import { AppText } from './AppText'
import { Box } from './Box'
import { IconButton } from './IconButton'

const ANIMATION_CONFIG = { duration: 250 }

/** Mount it while it is open. It calls `onClose` once it has slid out. */
export function Sheet({ title, isTitleCentered = false, onClose, children }) {
  const { t } = useTranslation()
  const insets = useSafeAreaInsets()
  const sheetRef = useRef(null)
  const scrollViewRef = useRef(null)

  useEffect(() => {
    const subscriptions = [
      BackHandler.addEventListener('hardwareBackPress', () => {
        sheetRef.current.close()
        return true
      }),
      // A sheet's text field and submit button are its last children.
      Keyboard.addListener('keyboardDidShow', () => scrollViewRef.current.scrollToEnd()),
    ]
    return () => subscriptions.forEach(subscription => subscription.remove())
  }, [])

  return (
    <BottomSheet
      ref={sheetRef}
      // By default the sheet is one accessible element with an English label.
      accessible={false}
      accessibilityRole='none'
      accessibilityLabel={null}
      animationConfigs={ANIMATION_CONFIG}
      enablePanDownToClose
      enableBlurKeyboardOnGesture
      keyboardBlurBehavior='restore'
      topInset={insets.top + SPACING.sm}
      backdropComponent={SheetBackdrop}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
      onClose={onClose}
    >
      <BottomSheetScrollView ref={scrollViewRef} keyboardShouldPersistTaps='handled'>
        <View onAccessibilityEscape={onClose} style={[styles.content, { paddingBottom: insets.bottom + SPACING.md }]}>
          <View style={styles.titleRow}>
            <AppText role='heading' variant='headline' style={[styles.title, isTitleCentered && styles.centeredTitle]}>
              {title}
            </AppText>
            <IconButton
              icon='close'
              color='textMuted'
              label={t('common.close')}
              onPress={() => sheetRef.current.close()}
            />
          </View>
          {children}
        </View>
      </BottomSheetScrollView>
    </BottomSheet>
  )
}

function SheetBackdrop({ style, ...backdropProps }) {
  return (
    <BottomSheetBackdrop
      {...backdropProps}
      accessible={false}
      accessibilityRole='none'
      accessibilityLabel={null}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={1}
      style={[style, { backgroundColor: useColors().backdrop }]}
    />
  )
}

function SheetBackground({ style }) {
  return <Box fill='background' style={[style, styles.background]} />
}

function SheetHandle() {
  return (
    <View style={styles.handleArea}>
      <Box fill='divider' style={styles.handle} />
    </View>
  )
}

const styles = StyleSheet.create({
  background: { borderTopLeftRadius: RADIUS.sheet, borderTopRightRadius: RADIUS.sheet, pointerEvents: 'none' },
  handleArea: { alignItems: 'center', paddingTop: 10, paddingBottom: SPACING.xs },
  handle: { width: 40, height: 4, borderRadius: RADIUS.round },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.lg },
  titleRow: { flexDirection: 'row', alignItems: 'center', marginRight: -SPACING.md, marginBottom: -SPACING.sm },
  title: { flex: 1 },
  centeredTitle: { textAlign: 'center', paddingLeft: TOUCH_TARGET_SIZE - SPACING.md },
})
