import { observable, runInAction } from 'mobx'

/** Runs the stores' background writes, and tracks the failed ones so that the user can see and retry them. */
export class AutosaveStore {
  #failedStores = observable.set([], { deep: false })

  get hasFailedSave() {
    return this.#failedStores.size > 0
  }

  /** @param {{ writeState: () => Promise<void> }} store `writeState` writes the store's whole current state */
  async save(store) {
    try {
      await store.writeState()
      runInAction(() => this.#failedStores.delete(store))
    } catch {
      runInAction(() => this.#failedStores.add(store))
    }
  }

  async retryFailedSaves() {
    await Promise.all([...this.#failedStores].map(store => this.save(store)))
  }

  reset() {
    runInAction(() => this.#failedStores.clear())
  }
}
