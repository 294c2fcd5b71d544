import { action, computed, makeObservable, observable } from 'mobx'

import { convertToDisplayValue, convertToStoredValue, getFieldRule, getInputError } from '../domain/calculatorFields'
import { parseDecimal } from '../domain/numericInput'

/** The editing state of one numeric calculator input. All values are in the displayed unit. */
export class NumericFieldStore {
  /** The text being typed, or null outside an edit. */
  draftText = null
  error = null
  /** The stored value that an empty or non-numeric draft reverts to. */
  #lastValidValue = null

  constructor({ name, calculatorStore, preferencesStore }) {
    this.name = name
    this.calculatorStore = calculatorStore
    this.preferencesStore = preferencesStore
    makeObservable(this, {
      draftText: observable,
      error: observable,
      rule: computed,
      value: computed,
      editText: action,
      commitEdit: action,
      discardEdit: action,
      stepBy: action,
      dragTo: action,
    })
  }

  get rule() {
    return getFieldRule(this.name, this.preferencesStore.prefs.tempUnit)
  }

  get value() {
    return convertToDisplayValue(this.name, this.#getStoredValue(), this.preferencesStore.prefs.tempUnit)
  }

  /** Applies valid text at once. Clamping waits for `commitEdit`, so that 280 can be typed digit by digit. */
  editText(text) {
    if (this.draftText === null) this.#lastValidValue = this.#getStoredValue()
    const previousText = this.draftText ?? String(this.value)
    this.draftText = text
    this.error = null

    const typedValue = parseDecimal(text)
    if (getInputError(typedValue, this.rule)) return
    this.calculatorStore.update(this.#createChange(typedValue))

    // Clearing "24" with the backspace key passes through "2", which the user never chose.
    const isDeletion = previousText.replace(',', '.').startsWith(text.replace(',', '.'))
    if (!isDeletion) this.#lastValidValue = this.#getStoredValue()
  }

  commitEdit() {
    if (this.draftText === null) return

    const typedValue = parseDecimal(this.draftText)
    this.error = this.draftText.trim() === '' ? null : getInputError(typedValue, this.rule)
    this.draftText = null
    this.calculatorStore.update(
      typedValue === null ? { [this.name]: this.#lastValidValue } : this.#createChange(typedValue),
    )
  }

  discardEdit() {
    this.draftText = null
    this.error = null
  }

  /** @param {1 | -1} direction */
  stepBy(direction) {
    this.commitEdit()
    const steppedValue = this.value + direction * this.rule.step
    this.error = getInputError(steppedValue, this.rule)
    this.calculatorStore.update(this.#createChange(steppedValue))
  }

  dragTo(value) {
    this.discardEdit()
    this.calculatorStore.updateDebounced(this.#createChange(value))
  }

  #getStoredValue() {
    return this.calculatorStore.settings[this.name]
  }

  #createChange(displayValue) {
    return { [this.name]: convertToStoredValue(this.name, displayValue, this.preferencesStore.prefs.tempUnit) }
  }
}
