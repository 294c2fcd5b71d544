import { create as createAxios } from 'axios'

import { parseCatalog } from './parseCatalog'

const TIMEOUT_MS = 10_000

export class ApiClient {
  #baseUrl
  #http

  constructor(baseUrl) {
    this.#baseUrl = baseUrl.replace(/\/+$/, '')
    this.#http = createAxios({ baseURL: this.#baseUrl, timeout: TIMEOUT_MS })
  }

  /** @returns {Promise<import('./generated/types').Catalog>} */
  async fetchCatalog() {
    // No conditional header: both platforms revalidate by themselves, and axios would reject a 304.
    return parseCatalog(await this.#request({ method: 'get', url: '/catalog.json' }))
  }

  /** @param {import('./generated/types').UsageEvent[]} events */
  async postEvents(events) {
    const receipt = await this.#request({ method: 'post', url: '/events', data: { events } })
    // A captive portal answers 200 with HTML.
    if (!Number.isInteger(receipt?.acceptedCount)) throw new Error('POST /events response has no acceptedCount')
  }

  resolveUrl(url) {
    return url.startsWith('/') ? this.#baseUrl + url : url
  }

  // iOS applies axios's `timeout` to idle time only, so the abort signal limits the total time.
  async #request(config) {
    const abortController = new AbortController()
    const timeoutId = setTimeout(() => abortController.abort(), TIMEOUT_MS)
    try {
      return (await this.#http.request({ ...config, signal: abortController.signal })).data
    } finally {
      clearTimeout(timeoutId)
    }
  }
}
