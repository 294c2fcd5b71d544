import { useEffect, useEffectEvent, useImperativeHandle, useState } from 'react'
import { View } from 'react-native'

/** Like react-native-pager-view, it fires `onPageSelected` on mount and after `setPage`. */
export function FakePager({ ref, initialPage, onPageSelected, children }) {
  const [position, setPosition] = useState(initialPage)
  const [wasAnimated, setWasAnimated] = useState(null)
  const emitPageSelected = useEffectEvent(() => onPageSelected({ nativeEvent: { position } }))

  function selectPage(pageIndex, isAnimated) {
    setPosition(pageIndex)
    setWasAnimated(isAnimated)
  }

  useImperativeHandle(ref, () => ({
    setPage: pageIndex => selectPage(pageIndex, true),
    setPageWithoutAnimation: pageIndex => selectPage(pageIndex, false),
  }))
  useEffect(() => emitPageSelected(), [position])

  return (
    <View testID='pager' onSwipe={setPosition} wasAnimated={wasAnimated}>
      {children[position]}
    </View>
  )
}
