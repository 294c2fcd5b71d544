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

/** Makes the next `getItem`, `setItem` or `removeItem` of a key that starts with `keyPrefix` reject. */
export function failNextStorageCall(methodName, keyPrefix) {
  const method = AsyncStorage[methodName]
  const implementation = method.getMockImplementation()

  method.mockImplementation(async (key, ...parameters) => {
    if (!key.startsWith(keyPrefix)) return implementation(key, ...parameters)
    method.mockImplementation(implementation)
    throw new Error(`${methodName} failed for key ${key}`)
  })
}
