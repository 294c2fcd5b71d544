import AsyncStorage from '@react-native-async-storage/async-storage'

const getItem = AsyncStorage.getItem.getMockImplementation()
const setItem = AsyncStorage.setItem.getMockImplementation()
const multiRemove = AsyncStorage.multiRemove.getMockImplementation()

/** Injects faults into the AsyncStorage mock. A new instance replaces the previous one's faults. */
export class StorageFaults {
  constructor() {
    this.reset()
    AsyncStorage.getItem.mockImplementation(async key => {
      if (this.unreadableKeyPattern?.test(key)) throw new Error(`Cannot read key ${key}`)
      return getItem(key)
    })
    AsyncStorage.setItem.mockImplementation(async (key, text) => {
      if (this.isFull && this.keepsRejectedValues) await setItem(key, text)
      if (this.isFull) throw new Error(`No space for key ${key}`)
      await this.#applyWriteFaults(key)
      await setItem(key, text)
    })
    // Keys are removed one by one, as on iOS. The mock's `removeItem` calls this too.
    AsyncStorage.multiRemove.mockImplementation(async keys => {
      for (const key of keys) {
        await this.#applyWriteFaults(key)
        await multiRemove([key])
      }
    })
  }

  reset() {
    /** `getItem` rejects for keys that match this RegExp. */
    this.unreadableKeyPattern = null
    /** Writes and removals reject for keys that match this RegExp. */
    this.unwritableKeyPattern = null
    /** While true, writes reject and removals succeed. */
    this.isFull = false
    /** On iOS, a short value that `isFull` rejects stays in the manifest, which the next successful write stores. */
    this.keepsRejectedValues = false
    /** After this many writes and removals, the next one never settles, as in a killed process. */
    this.writeCountUntilKill = Infinity
    this.hasKilled = false
  }

  async #applyWriteFaults(key) {
    if (this.unwritableKeyPattern?.test(key)) throw new Error(`Cannot write key ${key}`)
    if (this.writeCountUntilKill === 0) {
      this.hasKilled = true
      await new Promise(() => {})
    }
    this.writeCountUntilKill -= 1
  }
}
