/** The timer duration of each step of the model test's recipe; null for an untimed step. */
const STEP_DURATIONS_SEC = [null, 1800, null, 4200, 1200, null, 300]
const IDLE_REMINDER_DELAY_MS = 600_000

export const FINAL_STEP_INDEX = 6
export const PIZZA_COUNT = 3

/** The expected behaviour of a bake. It imports nothing from the app, and counts down where the app stores `endsAt`. */
export class BakeModel {
  /** `{ stepIndex, stepsDone, pizzaIndex, reachedAtMs, timerState, remainingMs }`, or null without an active bake. */
  position = null
  undoPosition = null
  /** `{ status, stepsDone }` of each ended bake, newest first. */
  history = []
  notificationsEnabled = true
  permissionStatus = 'undetermined'

  constructor({ currentTimeMs, promptAnswer }) {
    this.currentTimeMs = currentTimeMs
    this.promptAnswer = promptAnswer
  }

  get timerStatus() {
    if (!this.position?.timerState) return null
    return this.position.remainingMs <= 0 ? 'expired' : this.position.timerState
  }

  get remainingSec() {
    return this.timerStatus && Math.max(0, Math.ceil(this.position.remainingMs / 1000))
  }

  get pendingReminders() {
    const isAllowed = this.notificationsEnabled && ['granted', 'inexact'].includes(this.permissionStatus)
    const dueAtMs = this.#getReminderTimeMs()
    if (!isAllowed || dueAtMs === null || dueAtMs <= this.currentTimeMs) return []
    return [{ stepIndex: this.position.stepIndex, dueAtMs }]
  }

  startBake() {
    if (!this.position) this.#enterStep({ stepIndex: 0, stepsDone: [], pizzaIndex: 0 })
  }

  completeStep() {
    const { stepIndex, stepsDone } = this.position
    this.#enterStep({ stepIndex: stepIndex + 1, stepsDone: [...stepsDone, stepIndex] })
  }

  skipStep() {
    this.#enterStep({ stepIndex: this.position.stepIndex + 1 })
  }

  returnToStep(stepIndex) {
    const previousPosition = this.position
    this.#enterStep({ stepIndex, stepsDone: previousPosition.stepsDone.filter(index => index < stepIndex) })
    this.undoPosition = previousPosition
  }

  advancePizza() {
    this.#enterStep({ stepIndex: FINAL_STEP_INDEX, pizzaIndex: this.position.pizzaIndex + 1 })
  }

  undo() {
    this.position = this.undoPosition ?? this.position
    this.undoPosition = null
  }

  endBake(status) {
    const { stepIndex, stepsDone } = this.position
    this.history.unshift({ status, stepsDone: status === 'done' ? [...stepsDone, stepIndex] : stepsDone })
    this.position = null
    this.undoPosition = null
  }

  startTimer() {
    if (['idle', 'paused'].includes(this.timerStatus)) this.#runTimer(this.position.remainingMs)
    this.#answerPrompt()
  }

  pauseTimer() {
    if (this.timerStatus === 'running') this.#setTimer('paused', this.remainingSec * 1000)
  }

  extendTimer(extensionMs) {
    const { timerState, remainingMs } = this.position
    if (this.timerStatus === 'expired') this.#runTimer(extensionMs)
    else if (timerState !== 'idle') this.#setTimer(timerState, remainingMs + extensionMs)
  }

  /** A timer that Undo can restore keeps running too. */
  advanceTime(durationMs) {
    this.currentTimeMs += durationMs
    for (const position of [this.position, this.undoPosition]) {
      if (position?.timerState === 'running') position.remainingMs -= durationMs
    }
  }

  setNotificationsEnabled(notificationsEnabled) {
    this.notificationsEnabled = notificationsEnabled
    this.#answerPrompt()
  }

  #getReminderTimeMs() {
    if (this.timerStatus === 'running') return this.currentTimeMs + this.position.remainingMs
    if (this.timerStatus !== 'idle' || this.position.stepIndex === FINAL_STEP_INDEX) return null
    return this.position.reachedAtMs + IDLE_REMINDER_DELAY_MS
  }

  #enterStep(changes) {
    const durationSec = STEP_DURATIONS_SEC[changes.stepIndex]
    const timer = { timerState: durationSec && 'idle', remainingMs: durationSec && durationSec * 1000 }
    this.undoPosition = ['idle', 'running', 'paused'].includes(this.timerStatus) ? this.position : null
    this.position = { ...this.position, ...changes, ...timer, reachedAtMs: this.currentTimeMs }
  }

  // A timer ends on a whole second.
  #runTimer(durationMs) {
    this.#setTimer('running', durationMs - (this.currentTimeMs % 1000))
  }

  #setTimer(timerState, remainingMs) {
    this.position = { ...this.position, timerState, remainingMs }
    this.undoPosition = null
  }

  #answerPrompt() {
    if (this.notificationsEnabled && this.permissionStatus === 'undetermined') this.permissionStatus = this.promptAnswer
  }
}
