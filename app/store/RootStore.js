import { action, makeObservable, observable } from 'mobx'

import { STORAGE_KEYS } from '../domain/storageFormat'
import { i18n } from '../i18n'
import { Analytics } from '../services/analytics'
import { Storage } from '../services/storage'
import { AutosaveStore } from './AutosaveStore'
import { BakeStore } from './BakeStore'
import { CalculatorStore } from './CalculatorStore'
import { ClockStore } from './ClockStore'
import { HistoryStore } from './HistoryStore'
import { PreferencesStore } from './PreferencesStore'
import { ReminderStore } from './ReminderStore'

/** Creates the stores, and holds the actions that span more than one of them. */
export class RootStore {
  /** 'loading', 'ready' or 'failed' */
  loadStatus = 'loading'
  hasCorruptValue = false

  constructor({ reminders, apiClient, generateId, regionTempUnit }) {
    const storage = new Storage()
    const autosaveStore = new AutosaveStore()
    const clockStore = new ClockStore()
    const historyStore = new HistoryStore({ storage, autosaveStore })
    const preferencesStore = new PreferencesStore({ storage, autosaveStore, generateId, regionTempUnit })
    const analytics = new Analytics({ storage, apiClient, getPrefs: () => preferencesStore.prefs })

    this.apiClient = apiClient
    this.storage = storage
    this.analytics = analytics
    this.autosaveStore = autosaveStore
    this.clockStore = clockStore
    this.historyStore = historyStore
    this.preferencesStore = preferencesStore
    this.calculatorStore = new CalculatorStore({ storage, autosaveStore, preferencesStore })
    this.bakeStore = new BakeStore({
      storage,
      autosaveStore,
      historyStore,
      clockStore,
      analytics,
      generateId,
      onTimerChange: () => this.reminderStore.syncReminder(),
    })
    this.reminderStore = new ReminderStore({ reminders, bakeStore: this.bakeStore, preferencesStore })
    makeObservable(this, { loadStatus: observable, hasCorruptValue: observable, setState: action })
  }

  /** After a read error the status is 'failed' and no screen opens, so that nothing overwrites the unread data. */
  async load() {
    try {
      await this.historyStore.load()
      const results = [
        await this.preferencesStore.load(),
        await this.calculatorStore.load(),
        await this.bakeStore.load(),
      ]
      this.setState({ loadStatus: 'ready', hasCorruptValue: results.some(result => result.isCorrupt) })
    } catch {
      this.setState({ loadStatus: 'failed' })
      return
    }
    // Corrupt preferences turn statistics off, so a flush would also delete the event queue.
    if (!this.hasCorruptValue) this.analytics.flush()
    await this.reminderStore.syncReminder()
  }

  async enterForeground() {
    this.clockStore.setInForeground(true)
    await this.autosaveStore.retryFailedSaves()
    await this.reminderStore.enterForeground()
  }

  async leaveForeground() {
    this.clockStore.setInForeground(false)
    await Promise.all([this.calculatorStore.flushPendingSave(), this.autosaveStore.retryFailedSaves()])
  }

  async setLanguage(language) {
    i18n.changeLanguage(language)
    // Before `load`, a sync would find no bake and cancel the pending reminder.
    if (this.loadStatus === 'ready') await this.reminderStore.syncReminder()
  }

  /** The timer is saved before the permission prompt shows, because the app can be killed while the prompt is open. */
  startTimer() {
    return this.reminderStore.requestPermissionAfter(this.bakeStore.startTimer())
  }

  async setNotificationsEnabled(notificationsEnabled) {
    await this.reminderStore.requestPermissionAfter(this.preferencesStore.update({ notificationsEnabled }))
    await this.reminderStore.syncReminder()
  }

  async setAnalyticsEnabled(analyticsEnabled) {
    await Promise.all([this.preferencesStore.update({ analyticsEnabled }), this.analytics.flush()])
  }

  async setDefaultYeastType(yeastType) {
    await Promise.all([
      this.preferencesStore.update({ defaultYeastType: yeastType }),
      this.calculatorStore.update({ yeastType }),
    ])
  }

  /** Replaces corrupt stored values with the current state, once the user has acknowledged the loss. */
  async discardCorruptValues() {
    this.setState({ hasCorruptValue: false })
    const stores = [this.preferencesStore, this.calculatorStore, this.bakeStore]
    await Promise.all(stores.map(store => this.autosaveStore.save(store)))
  }

  /** Rejects on a storage error. Either way the stores then show what is still stored. */
  async deleteAllData() {
    // Memory is reset first, so that no save still in flight can write the old state back.
    this.autosaveStore.reset()
    this.bakeStore.reset()
    this.preferencesStore.reset()
    this.calculatorStore.reset()
    try {
      // The other keys are removed in any order, so a kill could otherwise leave the bake without its timer.
      await this.bakeStore.writeState()
      await this.analytics.clear()
      await this.storage.removeAllExcept([STORAGE_KEYS.prefs, STORAGE_KEYS.catalogCache])
      await this.reminderStore.resetReminders()
      // The only write comes last, because a full storage rejects it until the removals have freed space.
      await this.preferencesStore.writeState()
    } finally {
      await this.load()
    }
  }

  setState(changes) {
    Object.assign(this, changes)
  }
}
