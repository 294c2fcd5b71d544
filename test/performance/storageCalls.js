import AsyncStorage from '@react-native-async-storage/async-storage'

// The AsyncStorage mock implements `getItem`, `setItem` and `removeItem` through their multi-key variants.

/** Returns the keys written or removed since the mocks were last cleared. */
export function listWrittenKeys() {
  const writtenKeys = AsyncStorage.multiSet.mock.calls.flatMap(([entries]) => entries.map(([key]) => key))
  return [...writtenKeys, ...AsyncStorage.multiRemove.mock.calls.flatMap(([keys]) => keys)]
}

/** Counts the reads since the mocks were last cleared. */
export function countReads() {
  const { calls } = AsyncStorage.multiGet.mock
  return {
    keyListCount: AsyncStorage.getAllKeys.mock.calls.length,
    requestCount: calls.length,
    valueCount: calls.flatMap(([keys]) => keys).length,
  }
}
