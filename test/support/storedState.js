import AsyncStorage from '@react-native-async-storage/async-storage'

/** Returns everything in storage as `{ [key]: text }`. */
export async function readAllEntries() {
  return Object.fromEntries(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()))
}

export async function replaceAllEntries(entries) {
  await AsyncStorage.clear()
  await AsyncStorage.multiSet(Object.entries(entries))
}

/** Returns the parsed value of `key`, or null. */
export async function readStoredValue(key) {
  return JSON.parse(await AsyncStorage.getItem(key))
}
