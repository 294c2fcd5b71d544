import { useContext, useEffectEvent, useImperativeHandle, useLayoutEffect, useRef, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { useReducedMotion } from 'react-native-reanimated'

import { PagerContext } from '../../context/PagerContext'

/**
 * One page per step, of which only the viewed one and its neighbours are rendered. It turns to `currentIndex` whenever
 * that changes, and to any other page through `ref.current.showPage`.
 */
export function StepPager({ ref, steps, currentIndex, viewedIndex, onViewedIndexChange, renderPage }) {
  const { Pager } = useContext(PagerContext)
  const isMotionReduced = useReducedMotion()
  const [initialIndex] = useState(currentIndex)
  const pagerRef = useRef(null)

  function showPage(pageIndex) {
    const distance = Math.abs(pageIndex - viewedIndex)
    if (distance === 0) return

    onViewedIndexChange(pageIndex)
    if (isMotionReduced || distance > 1) pagerRef.current.setPageWithoutAnimation(pageIndex)
    else pagerRef.current.setPage(pageIndex)
  }

  const showCurrentPage = useEffectEvent(() => showPage(currentIndex))
  useLayoutEffect(() => showCurrentPage(), [currentIndex])
  useImperativeHandle(ref, () => ({ showPage }))

  return (
    <Pager
      ref={pagerRef}
      initialPage={initialIndex}
      // The pager also fires this on mount and after `setPage`, so it must neither complete a step nor turn a page.
      onPageSelected={event => onViewedIndexChange(event.nativeEvent.position)}
      style={styles.pager}
    >
      {steps.map(step => (
        // The pager throws on a null child, so a page that is not rendered is an empty View.
        <View key={step.index} collapsable={false} aria-hidden={step.index !== viewedIndex} style={styles.page}>
          {Math.abs(step.index - viewedIndex) <= 1 && renderPage(step)}
        </View>
      ))}
    </Pager>
  )
}

const styles = StyleSheet.create({
  pager: { flex: 1 },
  page: { width: '100%', height: '100%' },
})
