import { randomUUID } from 'node:crypto'

import { RootStore } from '../../app/store/RootStore'
import { FakeReminders } from '../fakes/FakeReminders'
import { StorageFaults } from './StorageFaults'
import { replaceAllEntries } from './storedState'

/** Runs the real stores without rendering. It starts offline, with the notification permission granted. */
export class HeadlessDevice {
  reminders = Object.assign(new FakeReminders(), { permissionStatus: 'granted' })
  storageFaults = new StorageFaults()
  apiClient = { postEvents: jest.fn().mockRejectedValue(new Error('Network Error')) }

  /** Returns a new, loaded `RootStore`. `storageEntries`, if given, replace the stored state first. */
  async launchApp(storageEntries) {
    if (storageEntries) await replaceAllEntries(storageEntries)
    const { reminders, apiClient } = this
    const rootStore = new RootStore({ reminders, apiClient, generateId: randomUUID, regionTempUnit: 'C' })
    await rootStore.load()
    return rootStore
  }
}
