import { randomUUID } from 'node:crypto'

import { act, fireEvent, render, screen } from '@testing-library/react-native'
import axios from 'axios'
import { AppState, BackHandler } from 'react-native'

import { ApiClient } from '../../app/api/ApiClient'
import { App } from '../../app/App'
import { FakePager } from '../fakes/FakePager'
import { FakeReminders } from '../fakes/FakeReminders'
import { FakeServer } from '../fakes/FakeServer'
import { getHostElements } from './queries'
import { StorageFaults } from './StorageFaults'
import { readAllEntries, replaceAllEntries } from './storedState'
import { advanceTime } from './userActions'

/** Runs the whole app. Storage, reminders and the server outlive each app instance. */
export class TestDevice {
  reminders = new FakeReminders()
  server = new FakeServer()
  storageFaults = new StorageFaults()
  #appStateListeners = new Set()
  #backButtonListeners = new Set()

  /** `storageEntries`, if given, replace the stored state first. */
  async launchApp(storageEntries) {
    if (storageEntries) await replaceAllEntries(storageEntries)
    axios.defaults.adapter = this.server.handleRequest
    AppState.addEventListener.mockImplementation((_, listener) => {
      this.#appStateListeners.add(listener)
      return { remove: () => this.#appStateListeners.delete(listener) }
    })
    jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_, listener) => {
      this.#backButtonListeners.add(listener)
      return { remove: () => this.#backButtonListeners.delete(listener) }
    })

    const apiClient = new ApiClient('https://api.panetto.test')
    await render(<App reminders={this.reminders} apiClient={apiClient} generateId={randomUUID} Pager={FakePager} />)
    await advanceTime(0)
  }

  /** Ends the app as a force-quit does: pending timeouts never fire, and writes made while unmounting are lost. */
  async killApp() {
    const storageEntries = await readAllEntries()
    await screen.unmount()
    await advanceTime(0)
    const currentTimeMs = Date.now()
    jest.clearAllTimers()
    jest.setSystemTime(currentTimeMs)
    await replaceAllEntries(storageEntries)
  }

  async restartApp({ downtimeMs = 0 } = {}) {
    await this.killApp()
    jest.setSystemTime(Date.now() + downtimeMs)
    await this.launchApp()
  }

  /** @param {'active' | 'inactive' | 'background'} appState */
  async setAppState(appState) {
    await act(() => this.#appStateListeners.forEach(listener => listener(appState)))
    await advanceTime(0)
  }

  /** Keeps the app in the background for `durationMs`, and returns it to the foreground. */
  async suspendApp(durationMs) {
    await this.setAppState('background')
    await advanceTime(durationMs)
    await this.setAppState('active')
  }

  /** Android's back button goes to an open Modal, else to the listeners, newest first, until one returns true. */
  async pressBackButton() {
    const [modal] = getHostElements('Modal')
    if (modal) await fireEvent(modal, 'requestClose')
    else await act(() => [...this.#backButtonListeners].reverse().some(listener => listener()))
    await advanceTime(0)
  }

  async tapReminder(reminder) {
    await act(() => this.reminders.tapReminder(reminder))
    await advanceTime(0)
  }
}
