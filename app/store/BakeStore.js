import { action, computed, makeObservable, observableRef } from 'mobx'

import * as bakes from '../domain/bake'
import { MINUTE_MS } from '../domain/duration'
import { estimateReadyTimeMs } from '../domain/readyTime'
import * as timers from '../domain/timer'
import { readActiveBake, writeActiveBake } from './activeBakeStorage'

const KEEP_AWAKE_BELOW_SEC = 15 * 60
const EMPTY_STATE = { bake: null, timer: null, undoState: null }

/** The active bake and its timer. Each step or timer action applies a transition, saves, then calls `onTimerChange`. */
export class BakeStore {
  bake = null
  timer = null
  /** The `{ bake, timer }` that `undo` restores, or null. */
  undoState = null
  /** The promise of a finish or abandon in progress, or null. */
  #pendingEnd = null

  constructor({ storage, autosaveStore, historyStore, clockStore, analytics, generateId, onTimerChange }) {
    this.storage = storage
    this.autosaveStore = autosaveStore
    this.historyStore = historyStore
    this.clockStore = clockStore
    this.analytics = analytics
    this.generateId = generateId
    this.onTimerChange = onTimerChange
    makeObservable(this, {
      bake: observableRef,
      timer: observableRef,
      undoState: observableRef,
      timerStatus: computed,
      remainingSec: computed,
      overdueMin: computed,
      elapsedPct: computed,
      readyTimeMs: computed,
      shouldKeepScreenAwake: computed,
      setState: action,
    })
  }

  /** 'idle', 'running', 'paused' or 'expired'; null without a timer. */
  get timerStatus() {
    return this.timer && timers.getTimerStatus(this.timer, this.clockStore.currentTimeMs)
  }

  get remainingSec() {
    return this.timer && timers.getRemainingSec(this.timer, this.clockStore.currentTimeMs)
  }

  /** Whole minutes since the timer expired; null unless it has. */
  get overdueMin() {
    if (this.timerStatus !== 'expired') return null
    return Math.floor((this.clockStore.currentTimeMs - Date.parse(this.timer.endsAt)) / MINUTE_MS)
  }

  get elapsedPct() {
    return this.timer && Math.floor(100 * (1 - this.remainingSec / this.timer.durationSec))
  }

  get readyTimeMs() {
    return this.bake && estimateReadyTimeMs(this.bake, this.timer, this.clockStore.currentTimeMs)
  }

  get shouldKeepScreenAwake() {
    return this.timer === null || this.remainingSec < KEEP_AWAKE_BELOW_SEC
  }

  /** Requires a loaded `historyStore`. */
  async load() {
    const { bake, timer, isCorrupt } = await readActiveBake(this.storage)
    if (!bake) return { isCorrupt }

    // A kill between two writes can leave a bake that is already in history, or the timer of another step.
    const hasEnded = this.historyStore.hasBake(bake.id)
    const isTimerStale = timer !== null && !timers.isTimerOfCurrentStep(timer, bake)
    if (!hasEnded) this.setState({ bake, timer: timer && !isTimerStale ? timer : timers.createTimer(bake) })
    if (hasEnded || isTimerStale) await this.autosaveStore.save(this)
    return { isCorrupt }
  }

  /** Does nothing while another bake is active. */
  async startBake(recipe, calcSettings) {
    if (this.bake) return
    this.analytics.track('bake_started')
    await this.#moveTo(bakes.createBake({ id: this.generateId(), recipe, calcSettings, currentTimeMs: Date.now() }))
  }

  /** Does nothing unless `stepIndex` is the current step, so that a repeated call moves one step. */
  async completeStep(stepIndex) {
    if (this.#canLeaveStep(stepIndex)) await this.#moveTo(bakes.completeStep(this.bake, Date.now()))
  }

  async skipStep(stepIndex) {
    if (this.#canLeaveStep(stepIndex)) await this.#moveTo(bakes.skipStep(this.bake, Date.now()))
  }

  async returnToStep(stepIndex) {
    if (!this.bake || stepIndex >= this.bake.currentStep) return
    await this.#moveTo(bakes.returnToStep(this.bake, stepIndex, Date.now()), { alwaysOffersUndo: true })
  }

  async advancePizza() {
    if (this.bake && bakes.hasNextPizza(this.bake)) await this.#moveTo(bakes.advancePizza(this.bake))
  }

  async undo() {
    if (!this.undoState) return
    const { bake, timer } = this.undoState
    // Leaving the step has cancelled the timer's reminder.
    const restoredTimer = timer && { ...timer, notificationId: null }
    await this.#commit({ bake: bakes.restorePosition(this.bake, bake), timer: restoredTimer, undoState: null })
  }

  startTimer() {
    return this.#updateTimer(timer => timers.startTimer(timer, Date.now()))
  }

  pauseTimer() {
    return this.#updateTimer(timer => timers.pauseTimer(timer, Date.now()))
  }

  extendTimer(extensionMin) {
    return this.#updateTimer(timer => timers.extendTimer(timer, extensionMin, Date.now()))
  }

  /** Records the reminder of a running `timer`, unless an action has replaced that timer since. */
  async setNotificationId(timer, notificationId) {
    if (timer !== this.timer || timer?.state !== 'running' || timer.notificationId === notificationId) return
    this.setState({ timer: { ...timer, notificationId } })
    await this.autosaveStore.save(this)
  }

  setRating(rating) {
    return this.#setBakeField('rating', rating)
  }

  setNote(note) {
    return this.#setBakeField('note', note.slice(0, bakes.MAX_NOTE_LENGTH))
  }

  setGuideOpen(isGuideOpen) {
    return this.#setBakeField('isGuideOpen', isGuideOpen)
  }

  /** Rejects, and keeps the bake active, if it cannot be written to history. */
  finishBake() {
    return this.#endBakeOnce(bakes.finishBake, 'bake_finished')
  }

  /** Rejects, and keeps the bake active, if it cannot be written to history. */
  abandonBake() {
    return this.#endBakeOnce(bakes.abandonBake, 'bake_abandoned')
  }

  /** Clears the bake in memory. */
  reset() {
    this.setState(EMPTY_STATE)
  }

  setState(changes) {
    Object.assign(this, changes)
  }

  writeState() {
    return writeActiveBake(this.storage, this.bake, this.timer)
  }

  #canLeaveStep(stepIndex) {
    return this.bake?.currentStep === stepIndex && bakes.hasNextStep(this.bake)
  }

  #moveTo(bake, { alwaysOffersUndo = false } = {}) {
    const offersUndo = alwaysOffersUndo || (this.timer !== null && this.timerStatus !== 'expired')
    const undoState = offersUndo ? { bake: this.bake, timer: this.timer } : null
    return this.#commit({ bake, timer: timers.createTimer(bake), undoState })
  }

  async #updateTimer(transition) {
    const timer = this.timer && transition(this.timer)
    if (timer !== this.timer) await this.#commit({ timer, undoState: null })
  }

  async #setBakeField(field, value) {
    if (!this.bake || this.bake[field] === value) return
    this.setState({ bake: { ...this.bake, [field]: value } })
    await this.autosaveStore.save(this)
  }

  async #endBakeOnce(transition, eventName) {
    if (!this.bake) return
    this.#pendingEnd ??= this.#moveToHistory(transition(this.bake, Date.now()), eventName)
    await this.#pendingEnd
  }

  // History is written first: a kill before `activeBake` is removed leaves a duplicate, which `load` discards.
  async #moveToHistory(endedBake, eventName) {
    try {
      await this.historyStore.add(endedBake)
    } finally {
      this.#pendingEnd = null
    }
    this.analytics.track(eventName)
    await this.#commit(EMPTY_STATE)
  }

  async #commit(changes) {
    this.setState(changes)
    await this.autosaveStore.save(this)
    await this.onTimerChange()
  }
}
