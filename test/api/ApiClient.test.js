import axios from 'axios'

import { ApiClient } from '../../app/api/ApiClient'
import { FakeServer } from '../fakes/FakeServer'

let server
let apiClient

beforeEach(() => {
  server = new FakeServer()
  axios.defaults.adapter = server.handleRequest
  apiClient = new ApiClient('https://api.panetto.test/')
})

describe('fetchCatalog', () => {
  it('returns the catalog of the server', async () => {
    expect(await apiClient.fetchCatalog()).toEqual(server.catalog)
  })

  it('sends no conditional header after a response with an ETag', async () => {
    server.forcedResponse = { status: 200, data: JSON.stringify(server.catalog), headers: { etag: 'W/"1"' } }
    await apiClient.fetchCatalog()

    await apiClient.fetchCatalog()

    expect(Object.keys(server.requests[1].headers).filter(name => /^if-/i.test(name))).toEqual([])
  })

  it('aborts after exactly 10 s', async () => {
    server.networkState = 'unresponsive'
    const startTimeMs = Date.now()

    const rejectionTimeMs = apiClient.fetchCatalog().catch(() => Date.now())
    await jest.advanceTimersByTimeAsync(60_000)

    expect((await rejectionTimeMs) - startTimeMs).toBe(10_000)
  })

  it('leaves no pending timeout after a response', async () => {
    await apiClient.fetchCatalog()

    expect(jest.getTimerCount()).toBe(0)
  })

  it.each([
    [404, '', 'Status 404'],
    [500, '', 'Status 500'],
    [200, '<html>Sign in</html>', 'Catalog must be an object'],
    [200, '{"version":3,"recipes":[{"id"', 'Catalog must be an object'],
  ])('rejects status %d with body %j', async (status, data, expectedMessage) => {
    server.forcedResponse = { status, data }

    await expect(apiClient.fetchCatalog()).rejects.toThrow(expectedMessage)
  })
})

describe('resolveUrl', () => {
  it.each([
    ['/images/pan.webp', 'https://api.panetto.test/images/pan.webp'],
    ['https://cdn.panetto.test/pan.webp', 'https://cdn.panetto.test/pan.webp'],
  ])('resolves %s to %s', (url, expectedUrl) => {
    expect(apiClient.resolveUrl(url)).toBe(expectedUrl)
  })
})
