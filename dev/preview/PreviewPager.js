import { Children, useImperativeHandle, useLayoutEffect, useRef } from 'react'

/** The part of react-native-pager-view that the app uses, on CSS scroll snapping. */
export function PreviewPager({ ref, initialPage, onPageSelected, children }) {
  const containerRef = useRef(null)

  useLayoutEffect(() => {
    scrollToPage(containerRef.current, initialPage, 'instant')
  }, [initialPage])

  useImperativeHandle(ref, () => ({
    setPage: pageIndex => scrollToPage(containerRef.current, pageIndex, 'smooth'),
    setPageWithoutAnimation: pageIndex => scrollToPage(containerRef.current, pageIndex, 'instant'),
  }))

  function handleScrollEnd() {
    const { scrollLeft, clientWidth } = containerRef.current
    // The width is 0 while another screen covers Guide.
    if (clientWidth > 0) onPageSelected({ nativeEvent: { position: Math.round(scrollLeft / clientWidth) } })
  }

  return (
    <div ref={containerRef} onScrollEnd={handleScrollEnd} style={styles.container}>
      {Children.map(children, page => (
        <div style={styles.page}>{page}</div>
      ))}
    </div>
  )
}

function scrollToPage(container, pageIndex, behavior) {
  container.scrollTo({ left: pageIndex * container.clientWidth, behavior })
}

const styles = {
  container: {
    display: 'flex',
    flex: '1 1 0',
    minHeight: 0,
    overflowX: 'auto',
    scrollSnapType: 'x mandatory',
    scrollbarWidth: 'none',
  },
  page: { flex: '0 0 100%', minWidth: 0, scrollSnapAlign: 'start', scrollSnapStop: 'always' },
}
