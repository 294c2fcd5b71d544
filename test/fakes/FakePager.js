import { useEffect, useEffectEvent, useImperativeHandle, useState } from 'react'
import { View } from 'react-native'

/** Like react-native-pager-view, it fires `onPageSelected` on mount and after `setPage`. */
export function FakePager({ ref, initialPage, onPageSelected, children }) {
  const [position, setPosition] = useState(initialPage)
  const emitPageSelected = useEffectEvent(() => onPageSelected({ nativeEvent: { position } }))

  useImperativeHandle(ref, () => ({ setPage: setPosition, setPageWithoutAnimation: setPosition }))
  useEffect(() => emitPageSelected(), [position])

  return (
    <View testID='pager' onSwipe={setPosition}>
      {children[position]}
    </View>
  )
}
