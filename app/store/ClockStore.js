import { computed, createAtom, makeObservable } from 'mobx'

import { SECOND_MS, truncateToMinute } from '../domain/duration'

/** The observable current time. It ticks on each whole second, and only while observed and in the foreground. */
export class ClockStore {
  #isInForeground = true
  #isObserved = false
  #timeoutId
  #atom = createAtom(
    'ClockStore.currentTimeMs',
    () => this.#setObserved(true),
    () => this.#setObserved(false),
  )

  constructor() {
    makeObservable(this, { currentMinuteMs: computed })
  }

  get currentTimeMs() {
    this.#atom.reportObserved()
    return Date.now()
  }

  /** The current time truncated to the minute, for observers that need not update every second. */
  get currentMinuteMs() {
    return truncateToMinute(this.currentTimeMs)
  }

  setInForeground(isInForeground) {
    this.#isInForeground = isInForeground
    this.#tick()
  }

  #setObserved(isObserved) {
    this.#isObserved = isObserved
    this.#scheduleTick()
  }

  #tick() {
    this.#atom.reportChanged()
    this.#scheduleTick()
  }

  #scheduleTick() {
    clearTimeout(this.#timeoutId)
    if (this.#isObserved && this.#isInForeground) {
      this.#timeoutId = setTimeout(() => this.#tick(), SECOND_MS - (Date.now() % SECOND_MS))
    }
  }
}
