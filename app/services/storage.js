import AsyncStorage from '@react-native-async-storage/async-storage'
import createLimiter from 'p-limit'

import { parseValue, serializeValue } from '../domain/storageFormat'

/**
 * Versioned JSON objects in AsyncStorage. Operations run one at a time, in call order, and reject on an I/O error.
 * A read resolves to `{ value, isCorrupt }`, where `value` is null if the key is missing or corrupt.
 */
export class Storage {
  #enqueue = createLimiter(1)
  #lastWrittenTextByKey = new Map()

  read(key, isValid) {
    return this.#enqueue(async () => parseValue(await AsyncStorage.getItem(key), isValid))
  }

  readMany(keys, isValid) {
    return this.#enqueue(async () => (await AsyncStorage.multiGet(keys)).map(([, text]) => parseValue(text, isValid)))
  }

  listKeys() {
    return this.#enqueue(() => AsyncStorage.getAllKeys())
  }

  /** Writes `value`, or removes `key` if `value` is null. */
  write(key, value) {
    return this.writeInOrder([[key, value]])
  }

  /** Writes `[key, value]` entries one by one, and stops at the first failure. `multiSet` is not atomic on iOS. */
  writeInOrder(entries) {
    return this.#enqueue(async () => {
      for (const [key, value] of entries) await this.#writeIfChanged(key, value)
    })
  }

  removeAllExcept(retainedKeys) {
    return this.#enqueue(async () => {
      this.#lastWrittenTextByKey.clear()
      const keys = (await AsyncStorage.getAllKeys()).filter(key => !retainedKeys.includes(key))
      await AsyncStorage.multiRemove(keys)
    })
  }

  async #writeIfChanged(key, value) {
    const text = value && serializeValue(value)
    if (this.#lastWrittenTextByKey.get(key) === text) return

    this.#lastWrittenTextByKey.delete(key)
    await (text === null ? AsyncStorage.removeItem(key) : AsyncStorage.setItem(key, text))
    this.#lastWrittenTextByKey.set(key, text)
  }
}
