import AsyncStorage from '@react-native-async-storage/async-storage'
import axios from 'axios'

import { ApiClient } from '../../app/api/ApiClient'
import { Analytics } from '../../app/services/analytics'
import { Storage } from '../../app/services/storage'
import { FakeServer } from '../fakes/FakeServer'
import { flushPromises } from '../support/asyncControl'
import { readStoredValue } from '../support/storedState'

let server
let prefs
let analytics

beforeEach(() => {
  server = new FakeServer()
  axios.defaults.adapter = jest.fn(server.handleRequest)
  prefs = { analyticsEnabled: true, installId: 'install-1', tempUnit: 'C' }
  analytics = createAnalytics()
})

function createAnalytics() {
  const apiClient = new ApiClient('https://api.panetto.test')
  return new Analytics({ storage: new Storage(), apiClient, getPrefs: () => prefs })
}

function seedQueue(eventCount) {
  const events = Array.from({ length: eventCount }, (_, index) => ({ installId: 'install-1', name: `event_${index}` }))
  return new Storage().write('eventQueue', { events })
}

async function readQueuedNames() {
  return (await readStoredValue('eventQueue'))?.events.map(event => event.name) ?? []
}

/** Tracks an event and blocks its request. Returns a function that completes all pending work. */
async function startBlockedUpload(eventName) {
  let resolve
  const promise = new Promise(resolvePromise => (resolve = resolvePromise))
  axios.defaults.adapter.mockImplementationOnce(config => promise.then(() => server.handleRequest(config)))
  analytics.track(eventName)
  await flushPromises()

  return async () => {
    await flushPromises()
    resolve()
    await flushPromises()
  }
}

describe('upload', () => {
  it('sends only the install ID and the event name', async () => {
    await analytics.track('recipe_opened')

    expect(server.receivedEvents).toEqual([{ installId: 'install-1', name: 'recipe_opened' }])
  })

  it('removes acknowledged events from the queue', async () => {
    await analytics.track('recipe_opened')

    expect(await readQueuedNames()).toEqual([])
  })

  it('sends batches of at most 100 events', async () => {
    await seedQueue(250)

    await analytics.flush()

    expect(server.requests.map(({ data }) => JSON.parse(data).events.length)).toEqual([100, 100, 50])
  })

  it('sends each event once when two flushes overlap', async () => {
    await seedQueue(3)

    await Promise.all([analytics.flush(), analytics.flush()])

    expect(server.receivedEvents).toHaveLength(3)
  })

  it('sends an identical event that is tracked during an upload', async () => {
    const completeUpload = await startBlockedUpload('recipe_opened')

    analytics.track('recipe_opened')
    await completeUpload()

    expect(server.receivedEvents).toMatchObject([{ name: 'recipe_opened' }, { name: 'recipe_opened' }])
  })
})

describe('upload failure', () => {
  it('sends the queued events on the next launch', async () => {
    server.networkState = 'offline'
    await analytics.track('recipe_opened')
    await analytics.track('bake_started')
    server.networkState = 'online'

    await createAnalytics().flush()

    expect(server.receivedEvents).toMatchObject([{ name: 'recipe_opened' }, { name: 'bake_started' }])
  })

  it('keeps the newest 1,000 events', async () => {
    server.networkState = 'offline'
    await seedQueue(1000)

    await analytics.track('bake_finished')

    const names = await readQueuedNames()
    expect([names.length, names[0], names.at(-1)]).toEqual([1000, 'event_1', 'bake_finished'])
  })

  it.each([
    { status: 200, data: '<html>Sign in</html>' },
    { status: 200, data: '{}' },
    { status: 404, data: '' },
    { status: 429, data: '' },
    { status: 503, data: '' },
  ])('keeps the queue after status $status with body $data', async response => {
    server.forcedResponse = response

    await analytics.track('recipe_opened')

    expect(await readQueuedNames()).toEqual(['recipe_opened'])
  })

  it('keeps the queue after a timeout', async () => {
    server.networkState = 'unresponsive'

    await Promise.all([analytics.track('recipe_opened'), jest.advanceTimersByTimeAsync(10_000)])

    expect(await readQueuedNames()).toEqual(['recipe_opened'])
  })

  it.each([413, 422])('drops a batch rejected with %d and sends the next', async status => {
    await seedQueue(101)
    axios.defaults.adapter.mockRejectedValueOnce({ response: { status } })

    await analytics.flush()

    expect(server.receivedEvents).toMatchObject([{ name: 'event_100' }])
    expect(await readQueuedNames()).toEqual([])
  })
})

describe('statistics off', () => {
  it('neither queues nor sends an event', async () => {
    prefs.analyticsEnabled = false

    await analytics.track('recipe_opened')

    expect(AsyncStorage.setItem).not.toHaveBeenCalled()
    expect(server.requests).toEqual([])
  })

  it('empties the queue without sending it', async () => {
    await seedQueue(3)
    prefs.analyticsEnabled = false

    await analytics.flush()

    expect(await readQueuedNames()).toEqual([])
    expect(server.requests).toEqual([])
  })

  it('sends no further batch when turned off during an upload', async () => {
    await seedQueue(150)
    const completeUpload = await startBlockedUpload('recipe_opened')

    prefs.analyticsEnabled = false
    await analytics.flush()
    await completeUpload()

    expect(server.requests).toHaveLength(1)
    expect(await readQueuedNames()).toEqual([])
  })
})

describe('storage failure', () => {
  it('does not overwrite a queue that could not be read', async () => {
    await seedQueue(2)
    AsyncStorage.getItem.mockRejectedValueOnce(new Error('I/O error'))
    server.networkState = 'offline'

    await analytics.track('recipe_opened')

    expect(await readQueuedNames()).toEqual(expect.arrayContaining(['event_0', 'event_1']))
  })

  it('sends an event that could not be written', async () => {
    AsyncStorage.setItem.mockRejectedValueOnce(new Error('Disk full'))

    await analytics.track('recipe_opened')

    expect(server.receivedEvents).toHaveLength(1)
  })

  it('starts a new queue when the stored one is corrupt', async () => {
    await AsyncStorage.setItem('eventQueue', '{"events":[')

    await analytics.track('recipe_opened')

    expect(server.receivedEvents).toHaveLength(1)
  })
})
