import { FlashList } from '@shopify/flash-list'
import { StyleSheet } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { useFormatter } from '../../context/FormatterContext'
import { SPACING } from '../../style/tokens'
import { AppText } from '../core/AppText'
import { SwipeableBakeRow } from './SwipeableBakeRow'

// By default FlashList holds its scroll position when a row is prepended, which would hide the newest bake.
const SCROLL_ANCHORING = { disabled: true }
// A swipeable row is expensive to mount, so only about one is drawn beyond each edge of the screen.
const DRAW_DISTANCE = 120

/** `bakes` is sorted newest first. The first bake of each month carries that month's heading. */
export function BakeList({ bakes, onDelete }) {
  const formatter = useFormatter()
  const insets = useSafeAreaInsets()
  const getMonth = bake => formatter.formatMonth(Date.parse(bake.finishedAt))

  return (
    <FlashList
      data={bakes}
      drawDistance={DRAW_DISTANCE}
      keyExtractor={bake => bake.id}
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      contentContainerStyle={{ paddingTop: SPACING.sm, paddingBottom: insets.bottom + SPACING.sm }}
      renderItem={({ item: bake, index }) => (
        <>
          {(index === 0 || getMonth(bake) !== getMonth(bakes[index - 1])) && (
            <AppText role='heading' variant='caption' color='textMuted' style={styles.month}>
              {getMonth(bake)}
            </AppText>
          )}
          <SwipeableBakeRow bake={bake} onDelete={onDelete} />
        </>
      )}
    />
  )
}

const styles = StyleSheet.create({
  month: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
})
