import { action, makeObservable, observable, observableRef } from 'mobx'
import createLimiter from 'p-limit'

import { getHistoryKey, HISTORY_KEY_PREFIX } from '../domain/storageFormat'
import { isValidEndedBake } from '../domain/storedValues'

/** Ended bakes, one storage key each. `add` and `remove` change memory only after storage, and reject on failure. */
export class HistoryStore {
  /** The keys of all stored bakes, newest first. */
  keys = []
  /** The bakes read so far, newest first: only the latest until `loadAll` has run. */
  bakes = []
  /** 'partial', 'complete' or 'failed' */
  loadStatus = 'partial'
  #enqueue = createLimiter(1)

  constructor({ storage }) {
    this.storage = storage
    makeObservable(this, { keys: observableRef, bakes: observableRef, loadStatus: observable, setState: action })
  }

  get corruptBakeCount() {
    return this.loadStatus === 'complete' ? this.keys.length - this.bakes.length : 0
  }

  hasBake(bakeId) {
    return this.keys.some(key => key.endsWith(`:${bakeId}`))
  }

  /** Reads the keys and the latest bake, so that a launch takes the same reads for any history length. */
  load() {
    return this.#enqueue(async () => {
      const keys = sortNewestFirst((await this.storage.listKeys()).filter(key => key.startsWith(HISTORY_KEY_PREFIX)))
      // Home works without the latest bake, and `loadAll` reports the read error.
      const bakes = await this.#readBakes(keys.slice(0, 1)).catch(() => [])
      this.setState({ keys, bakes, loadStatus: bakes.length === keys.length ? 'complete' : 'partial' })
    })
  }

  loadAll() {
    return this.#enqueue(async () => {
      if (this.loadStatus === 'complete') return
      try {
        this.setState({ bakes: await this.#readBakes(this.keys), loadStatus: 'complete' })
      } catch {
        this.setState({ loadStatus: 'failed' })
      }
    })
  }

  add(bake) {
    return this.#enqueue(async () => {
      await this.storage.write(getHistoryKey(bake), bake)
      this.setState({
        keys: sortNewestFirst([getHistoryKey(bake), ...this.keys]),
        bakes: [bake, ...this.bakes].sort((first, second) => (getHistoryKey(first) < getHistoryKey(second) ? 1 : -1)),
      })
    })
  }

  async remove(bake) {
    await this.#enqueue(async () => {
      await this.storage.write(getHistoryKey(bake), null)
      const keys = this.keys.filter(key => key !== getHistoryKey(bake))
      const bakes = this.bakes.filter(({ id }) => id !== bake.id)
      this.setState({ keys, bakes })
    })
    // The removed bake may have been the only one read so far.
    await this.loadAll()
  }

  setState(changes) {
    Object.assign(this, changes)
  }

  async #readBakes(keys) {
    if (keys.length === 0) return []
    const results = await this.storage.readMany(keys, isValidEndedBake)
    return results.map(({ value }) => value).filter(bake => bake !== null)
  }
}

function sortNewestFirst(keys) {
  return [...keys].sort().reverse()
}
