/** The phone's notification system, in memory. It outlives an app instance, as the real one does. */
export class FakeReminders {
  /** What `getPermissionStatus` reports. 'undetermined' is reported as 'denied' until the prompt is answered. */
  permissionStatus = 'undetermined'
  /** The user's answer to the permission prompt, or a promise of it. */
  promptAnswer = 'granted'
  promptCount = 0
  /** The names of the methods called, in order. */
  calls = []
  #remindersById = new Map()
  #listeners = new Set()
  #initialResponse = null

  /** The reminders whose `endsAt` is in the future. */
  get pendingReminders() {
    return [...this.#remindersById.values()].filter(({ endsAt }) => Date.parse(endsAt) > Date.now())
  }

  /** The reminders whose `endsAt` has passed, and that have been neither tapped nor dismissed. */
  get deliveredReminders() {
    return [...this.#remindersById.values()].filter(({ endsAt }) => Date.parse(endsAt) <= Date.now())
  }

  /** Sends the response to the running app, or keeps it for the next launch. */
  tapReminder({ notificationId, bakeId, stepIndex }) {
    this.#remindersById.delete(notificationId)
    if (this.#listeners.size === 0) this.#initialResponse = { bakeId, stepIndex }
    this.#listeners.forEach(listener => listener({ bakeId, stepIndex }))
  }

  async schedule(bakeId, stepIndex, endsAt, message) {
    this.calls.push('schedule')
    if (Date.parse(endsAt) <= Date.now()) throw new Error(`endsAt must be in the future, got ${endsAt}`)
    const notificationId = `${bakeId}:${stepIndex}`
    this.#remindersById.set(notificationId, { notificationId, bakeId, stepIndex, endsAt, message })
    return notificationId
  }

  async cancel(notificationId) {
    this.calls.push('cancel')
    this.#remindersById.delete(notificationId)
  }

  async cancelAll() {
    this.calls.push('cancelAll')
    this.#remindersById.clear()
  }

  async requestPermission() {
    this.calls.push('requestPermission')
    if (this.permissionStatus === 'undetermined') {
      this.promptCount += 1
      this.permissionStatus = await this.promptAnswer
    }
    return this.permissionStatus === 'denied' ? 'denied' : 'granted'
  }

  async getPermissionStatus() {
    return this.permissionStatus === 'undetermined' ? 'denied' : this.permissionStatus
  }

  async requestExactAlarmPermission() {
    this.calls.push('requestExactAlarmPermission')
    this.permissionStatus = 'granted'
  }

  async openSystemSettings() {
    this.calls.push('openSystemSettings')
  }

  addResponseListener(listener) {
    this.#listeners.add(listener)
    return () => this.#listeners.delete(listener)
  }

  consumeInitialResponse() {
    const response = this.#initialResponse
    this.#initialResponse = null
    return response
  }
}
