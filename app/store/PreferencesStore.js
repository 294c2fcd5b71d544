import { action, makeObservable, observable, runInAction } from 'mobx'

import { STORAGE_KEYS } from '../domain/storageFormat'
import { isValidPrefs } from '../domain/storedValues'

export class PreferencesStore {
  prefs

  constructor({ storage, autosaveStore, generateId, regionTempUnit }) {
    this.storage = storage
    this.autosaveStore = autosaveStore
    this.generateId = generateId
    this.regionTempUnit = regionTempUnit
    // Statistics stay off until `load` has found that the user has not opted out.
    this.prefs = this.#createDefaults({ analyticsEnabled: false })
    makeObservable(this, { prefs: observable, update: action, reset: action })
  }

  async load() {
    const { value, isCorrupt } = await this.storage.read(STORAGE_KEYS.prefs, isValidPrefs)
    if (value) {
      runInAction(() => Object.assign(this.prefs, value))
    } else if (!isCorrupt) {
      await this.update({ analyticsEnabled: true })
    }
    return { isCorrupt }
  }

  update(changes) {
    Object.assign(this.prefs, changes)
    return this.autosaveStore.save(this)
  }

  /** Restores the defaults in memory, with a new `installId`. An opt-out from statistics stays in force. */
  reset() {
    this.prefs = this.#createDefaults(this.prefs)
  }

  writeState() {
    return this.storage.write(STORAGE_KEYS.prefs, { ...this.prefs })
  }

  #createDefaults({ analyticsEnabled }) {
    return {
      tempUnit: this.regionTempUnit,
      defaultYeastType: 'fresh',
      notificationsEnabled: true,
      analyticsEnabled,
      installId: this.generateId(),
    }
  }
}
