import { action, computed, makeObservable, observable } from 'mobx'
import createLimiter from 'p-limit'

import { planReminder } from '../domain/reminder'
import { createReminderMessage } from '../i18n/reminderMessage'

// iOS rejects a date that is no longer in the future when the request arrives.
const MIN_RESCHEDULE_LEAD_MS = 2000

/** Keeps the one pending reminder in line with the active bake, the preferences and the system permission. */
export class ReminderStore {
  permissionStatus = 'granted'
  isRequestingPermission = false
  hasSyncFailed = false
  /** The `{ notificationId, timer }` of the reminder that this process scheduled last, or null. */
  #scheduledReminder = null
  #enqueue = createLimiter(1)

  constructor({ reminders, bakeStore, preferencesStore }) {
    this.reminders = reminders
    this.bakeStore = bakeStore
    this.preferencesStore = preferencesStore
    makeObservable(this, {
      permissionStatus: observable,
      isRequestingPermission: observable,
      hasSyncFailed: observable,
      deliveryProblem: computed,
      setState: action,
    })
  }

  /** Why the current reminder may not be delivered on time: 'disabled', 'denied', 'failed', 'inexact', or null. */
  get deliveryProblem() {
    const { timer } = this.bakeStore
    if (!timer) return null
    if (!this.preferencesStore.prefs.notificationsEnabled) return 'disabled'
    // Until a timer starts, the user may never have been asked.
    const hasAnsweredPrompt = timer.state !== 'idle' && !this.isRequestingPermission
    if (this.permissionStatus === 'denied') return hasAnsweredPrompt ? 'denied' : null
    if (this.hasSyncFailed) return 'failed'
    return this.permissionStatus === 'inexact' ? 'inexact' : null
  }

  syncReminder() {
    return this.#enqueue(async () => {
      try {
        await this.#reconcileReminder()
        this.setState({ hasSyncFailed: false })
      } catch {
        this.setState({ hasSyncFailed: true })
      }
    })
  }

  /** An open prompt keeps the app out of the foreground, so it has closed even if its promise never settles. */
  async enterForeground() {
    await this.syncReminder()
    this.setState({ isRequestingPermission: false })
  }

  /** Shows the system prompt, if it is still available, once `pendingSave` has resolved. */
  async requestPermissionAfter(pendingSave) {
    if (!this.preferencesStore.prefs.notificationsEnabled || this.isRequestingPermission) return pendingSave

    this.setState({ isRequestingPermission: true })
    await pendingSave
    // The prompt is awaited outside the queue, which must keep running while the prompt is open. The sync reports
    // a failing notification module.
    await Promise.allSettled([this.reminders.requestPermission()])
    await this.syncReminder()
    this.setState({ isRequestingPermission: false })
  }

  /** iOS lists no notification switch in its settings until the app has asked, so this asks first. */
  async openPermissionSettings() {
    if ((await this.reminders.requestPermission()) === 'denied') await this.reminders.openSystemSettings()
    await this.syncReminder()
  }

  async requestExactAlarmPermission() {
    await this.reminders.requestExactAlarmPermission()
    await this.syncReminder()
  }

  /** Like `syncReminder`, but also removes reminders that this process has not scheduled. */
  resetReminders() {
    this.#enqueue(() => {
      this.#scheduledReminder = null
    })
    return this.syncReminder()
  }

  setState(changes) {
    Object.assign(this, changes)
  }

  async #reconcileReminder() {
    this.setState({ permissionStatus: await this.reminders.getPermissionStatus() })

    const { bake, timer } = this.bakeStore
    const isAllowed = this.preferencesStore.prefs.notificationsEnabled && this.permissionStatus !== 'denied'
    const plan = isAllowed && timer ? planReminder(bake, timer) : null
    // This timer's reminder is imminent or late. Cancelling it now would prevent its delivery.
    if (plan && this.#hasReminder(timer) && isImminent(plan)) return

    // A force-stop deletes Android's alarms without notice, so a pending reminder is always scheduled again.
    await this.#cancelReminder()
    if (plan && Date.parse(plan.dueAt) > Date.now()) await this.#scheduleReminder(bake, timer, plan)
    await this.bakeStore.setNotificationId(timer, this.#scheduledReminder?.notificationId ?? null)
  }

  // Only a running timer stores its `notificationId`.
  #hasReminder(timer) {
    return Boolean(timer.notificationId) || timer === this.#scheduledReminder?.timer
  }

  async #cancelReminder() {
    if (this.#scheduledReminder) await this.reminders.cancel(this.#scheduledReminder.notificationId)
    else await this.reminders.cancelAll()
    this.#scheduledReminder = null
  }

  async #scheduleReminder(bake, timer, plan) {
    const message = createReminderMessage(bake, plan)
    try {
      const notificationId = await this.reminders.schedule(bake.id, bake.currentStep, plan.dueAt, message)
      this.#scheduledReminder = { notificationId, timer }
    } catch (error) {
      if (!isImminent(plan)) throw error
    }
  }
}

function isImminent(plan) {
  return Date.parse(plan.dueAt) - Date.now() < MIN_RESCHEDULE_LEAD_MS
}
