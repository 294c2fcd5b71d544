import { memo, useLayoutEffect, useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable'

import { RADIUS, SPACING } from '../../style/tokens'
import { AppText } from '../core/AppText'
import { Icon } from '../core/Icon'
import { Touchable } from '../core/Touchable'
import { BakeRow } from './BakeRow'

export const SwipeableBakeRow = memo(function SwipeableBakeRow({ bake, onDelete }) {
  const { t } = useTranslation()
  const swipeableRef = useRef(null)
  const [swipedBakeId, setSwipedBakeId] = useState(null)
  const isOpen = swipedBakeId === bake.id
  const hasInheritedSwipe = swipedBakeId !== null && !isOpen

  // FlashList recycles this component for another bake, which would inherit an open swipe.
  useLayoutEffect(() => {
    if (!hasInheritedSwipe) return
    swipeableRef.current.reset()
    // `reset` leaves the tap-to-close gesture enabled, which would swallow presses on the row.
    swipeableRef.current.close()
  }, [hasInheritedSwipe])

  function requestDelete() {
    swipeableRef.current.close()
    onDelete(bake)
  }

  return (
    <Swipeable
      ref={swipeableRef}
      overshootRight={false}
      containerStyle={styles.container}
      childrenContainerStyle={styles.row}
      onSwipeableOpenStartDrag={() => setSwipedBakeId(bake.id)}
      onSwipeableClose={() => setSwipedBakeId(null)}
      renderRightActions={() => (
        <View aria-hidden={!isOpen} style={styles.actions}>
          <Touchable aria-label={t('common.delete')} fill='error' onPress={requestDelete} style={styles.deleteAction}>
            <Icon name='trash-can-outline' color='onError' />
            <AppText variant='caption' color='onError'>
              {t('common.delete')}
            </AppText>
          </Touchable>
        </View>
      )}
    >
      <BakeRow
        bake={bake}
        disabled={isOpen}
        accessibilityActions={[{ name: 'delete', label: t('common.delete') }]}
        onAccessibilityAction={requestDelete}
      />
    </Swipeable>
  )
})

const styles = StyleSheet.create({
  container: { marginBottom: 10 },
  row: { paddingHorizontal: SPACING.lg },
  actions: { paddingRight: SPACING.lg },
  deleteAction: {
    flexGrow: 1,
    minWidth: 88,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.card,
  },
})
