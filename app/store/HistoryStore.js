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

  constructor({ storage, autosaveStore }) {
    this.storage = storage
    this.autosaveStore = autosaveStore
    makeObservable(this, { keys: observableRef, bakes: observableRef, loadStatus: observable, setState: action })
  }

  get corruptBakeCount() {
    return this.loadStatus === 'complete' ? this.keys.length - this.bakes.length : 0
  }

  hasBake(bakeId) {
    return this.keys.some(key => key.endsWith(`:${bakeId}`))
  }

  /** Reads the keys and the latest bake, so that a launch takes the same reads for any history length. */
  async load() {
    await this.#enqueue(async () => {
      const keys = sortNewestFirst((await this.storage.listKeys()).filter(key => key.startsWith(HISTORY_KEY_PREFIX)))
      // Home works without the latest bake, and `loadAll` reports the read error.
      const bakes = await this.#readBakes(keys.slice(0, 1)).catch(() => [])
      this.setState({ keys, bakes, loadStatus: bakes.length === keys.length ? 'complete' : 'partial' })
    })
    // If the latest bake is corrupt, Home shows the one before it.
    if (this.bakes.length === 0) await this.loadAll()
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
      await this.#writeBake(bake)
      this.setState({
        keys: sortNewestFirst([getHistoryKey(bake), ...this.keys]),
        bakes: [bake, ...this.bakes].sort((first, second) => (getHistoryKey(first) < getHistoryKey(second) ? 1 : -1)),
      })
    })
  }

  async remove(bake) {
    // If the removal of `activeBake` has failed, only the history key keeps `bake` from becoming active again.
    await this.autosaveStore.retryFailedSaves()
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

  async #writeBake(bake) {
    try {
      await this.storage.write(getHistoryKey(bake), bake)
    } catch (error) {
      // iOS keeps a rejected value in memory and stores it with the next write, which would end or duplicate `bake`.
      await this.storage.write(getHistoryKey(bake), null)
      throw error
    }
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
