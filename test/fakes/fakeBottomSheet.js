// The real sheet animates on the UI thread, and the library's own mock never calls `onClose`.
import { useImperativeHandle } from 'react'

export { ScrollView as BottomSheetScrollView, TextInput as BottomSheetTextInput } from 'react-native'

export default function FakeBottomSheet({ ref, onClose, children }) {
  useImperativeHandle(ref, () => ({ close: onClose }))
  return children
}
