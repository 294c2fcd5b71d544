import createLimiter from 'p-limit'

import { STORAGE_KEYS } from '../domain/storageFormat'
import { isValidEventQueue } from '../domain/storedValues'

const MAX_QUEUE_LENGTH = 1000
const MAX_BATCH_LENGTH = 100
const PERMANENT_REJECTION_STATUSES = [413, 422]

/** Queues usage events in storage and uploads them in batches. No method rejects, so callers need not await it. */
export class Analytics {
  #storage
  #apiClient
  #getPrefs
  #enqueueUpdate = createLimiter(1)
  #enqueueUpload = createLimiter(1)
  /** @type {import('../api/generated/types').UsageEvent[] | null} null until read from storage */
  #events = null

  constructor({ storage, apiClient, getPrefs }) {
    this.#storage = storage
    this.#apiClient = apiClient
    this.#getPrefs = getPrefs
  }

  async track(name) {
    const { analyticsEnabled, installId } = this.#getPrefs()
    if (!analyticsEnabled) return

    await this.#updateQueue(events => [...events, { installId, name }].slice(-MAX_QUEUE_LENGTH)).catch(ignoreError)
    await this.flush()
  }

  /** Uploads the queue, or empties it if statistics are off. After a failure, the next flush sends the rest. */
  flush() {
    if (!this.#getPrefs().analyticsEnabled) return this.clear()
    return this.#enqueueUpload(() => this.#uploadQueue()).catch(ignoreError)
  }

  clear() {
    return this.#enqueueUpdate(() => this.#saveQueue([])).catch(ignoreError)
  }

  async #uploadQueue() {
    const events = await this.#enqueueUpdate(() => this.#loadQueue())
    const batch = events.slice(0, MAX_BATCH_LENGTH)
    if (batch.length === 0) return

    try {
      await this.#apiClient.postEvents(batch)
    } catch (error) {
      if (!PERMANENT_REJECTION_STATUSES.includes(error.response?.status)) throw error
    }
    // Removal is by identity, because the queue can grow, overflow or be cleared during the upload.
    await this.#updateQueue(currentEvents => currentEvents.filter(event => !batch.includes(event)))
    await this.#uploadQueue()
  }

  #updateQueue(transform) {
    return this.#enqueueUpdate(async () => this.#saveQueue(transform(await this.#loadQueue())))
  }

  async #loadQueue() {
    this.#events ??= (await this.#storage.read(STORAGE_KEYS.eventQueue, isValidEventQueue)).value?.events ?? []
    return this.#events
  }

  #saveQueue(events) {
    this.#events = events
    return this.#storage.write(STORAGE_KEYS.eventQueue, events.length > 0 ? { events } : null)
  }
}

function ignoreError() {}
