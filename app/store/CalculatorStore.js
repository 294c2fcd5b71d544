import debounce from 'lodash.debounce'
import { action, makeObservable, observable, runInAction } from 'mobx'

import { createDefaultSettings, getRecipeDefaults, switchRecipe } from '../domain/calcSettings'
import { FIELD_RULES } from '../domain/calculatorFields'
import { STORAGE_KEYS } from '../domain/storageFormat'
import { isValidCalcSettings } from '../domain/storedValues'
import { NumericFieldStore } from './NumericFieldStore'

const SAVE_DEBOUNCE_MS = 500

export class CalculatorStore {
  settings
  #saveDebounced = debounce(() => this.autosaveStore.save(this), SAVE_DEBOUNCE_MS)

  constructor({ storage, autosaveStore, preferencesStore }) {
    this.storage = storage
    this.autosaveStore = autosaveStore
    this.preferencesStore = preferencesStore
    this.settings = this.#createDefaults()
    this.fields = Object.fromEntries(
      Object.keys(FIELD_RULES).map(name => [
        name,
        new NumericFieldStore({ name, calculatorStore: this, preferencesStore }),
      ]),
    )
    makeObservable(this, { settings: observable, update: action, updateDebounced: action, reset: action })
  }

  async load() {
    const { value, isCorrupt } = await this.storage.read(STORAGE_KEYS.calcSettings, isValidCalcSettings)
    runInAction(() => Object.assign(this.settings, value ?? this.#createDefaults()))
    return { isCorrupt }
  }

  update(changes) {
    Object.assign(this.settings, changes)
    this.#saveDebounced.cancel()
    return this.autosaveStore.save(this)
  }

  updateDebounced(changes) {
    Object.assign(this.settings, changes)
    this.#saveDebounced()
  }

  flushPendingSave() {
    return this.#saveDebounced.flush()
  }

  /** Overwrites inputs on the user's behalf, which makes their drafts and limit messages obsolete. */
  applyPreset(changes) {
    this.discardEdits()
    return this.update(changes)
  }

  selectRecipe(previousRecipe, recipe) {
    return this.applyPreset(switchRecipe(this.settings, previousRecipe, recipe))
  }

  resetToRecipe(recipe) {
    return this.applyPreset(getRecipeDefaults(recipe))
  }

  resetToDefaults() {
    return this.applyPreset(this.#createDefaults())
  }

  commitEdits() {
    Object.values(this.fields).forEach(field => field.commitEdit())
  }

  discardEdits() {
    Object.values(this.fields).forEach(field => field.discardEdit())
  }

  /** Restores the defaults in memory, and drops a pending save. */
  reset() {
    this.#saveDebounced.cancel()
    this.discardEdits()
    this.settings = this.#createDefaults()
  }

  writeState() {
    return this.storage.write(STORAGE_KEYS.calcSettings, { ...this.settings })
  }

  #createDefaults() {
    return createDefaultSettings(this.preferencesStore.prefs.defaultYeastType)
  }
}
