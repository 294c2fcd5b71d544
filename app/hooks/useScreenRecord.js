import { useIsFocused, useNavigation } from '@react-navigation/native'
import { useEffect, useState } from 'react'

/** Leaves the screen when `record` is gone. Returns its last value, which the screen shows while it slides out. */
export function useScreenRecord(record) {
  const navigation = useNavigation()
  const isFocused = useIsFocused()
  const [lastRecord, setLastRecord] = useState(record)
  if (record && record !== lastRecord) setLastRecord(record)

  useEffect(() => {
    if (!record && isFocused) navigation.goBack()
  }, [record, isFocused, navigation])

  return record ?? lastRecord
}
