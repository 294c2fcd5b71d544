import { action, makeObservable, observableRef } from 'mobx'

import { createReminderPath } from '../../app/navigation/linking'

/** Implements `Reminders` with a timeout, so it delivers only while the tab is open. */
export class PreviewReminders {
  deliveredReminder = null
  #permissionStatus
  #timeoutId

  /** @param {'granted' | 'inexact' | 'denied'} permissionStatus */
  constructor(permissionStatus) {
    this.#permissionStatus = permissionStatus
    makeObservable(this, { deliveredReminder: observableRef, setDeliveredReminder: action })
  }

  async schedule(bakeId, stepIndex, endsAt, message) {
    const deliverReminder = () => this.setDeliveredReminder({ bakeId, stepIndex, message })
    this.#timeoutId = setTimeout(deliverReminder, Date.parse(endsAt) - Date.now())
    return `${bakeId}:${stepIndex}`
  }

  cancel() {
    return this.cancelAll()
  }

  async cancelAll() {
    clearTimeout(this.#timeoutId)
    this.setDeliveredReminder(null)
  }

  async requestPermission() {
    return this.#permissionStatus === 'denied' ? 'denied' : 'granted'
  }

  async getPermissionStatus() {
    return this.#permissionStatus
  }

  requestExactAlarmPermission() {
    return this.openSystemSettings()
  }

  async openSystemSettings() {
    this.#permissionStatus = 'granted'
  }

  setDeliveredReminder(reminder) {
    this.deliveredReminder = reminder
  }

  // In a browser, React Navigation takes links from the location and never subscribes to responses.
  openDeliveredReminder() {
    window.history.pushState(null, '', `/${createReminderPath(this.deliveredReminder)}`)
    window.dispatchEvent(new PopStateEvent('popstate'))
    this.setDeliveredReminder(null)
  }
}
