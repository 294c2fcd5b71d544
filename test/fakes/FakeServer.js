import { AxiosError, CanceledError } from 'axios'

import { SERVER_RECIPES } from '../../dev/seeds/serverRecipes'

/** The server, as an axios adapter beneath the real `ApiClient`. */
export class FakeServer {
  catalog = { version: 3, recipes: SERVER_RECIPES }
  /** 'online', 'offline' (the connection is rejected) or 'unresponsive' (no response until the client aborts) */
  networkState = 'online'
  /** A `{ status, data }` that replaces the response to every request, or null. */
  forcedResponse = null
  /** The axios configs of all requests, in order. */
  requests = []
  receivedEvents = []

  handleRequest = async config => {
    this.requests.push(config)
    if (this.networkState === 'offline') throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config)
    if (this.networkState === 'unresponsive') {
      await new Promise(resolve => config.signal.addEventListener('abort', resolve))
      throw new CanceledError()
    }

    const response = { config, headers: {}, ...(this.forcedResponse ?? this.#createResponse(config)) }
    if (config.validateStatus(response.status)) return response
    throw new AxiosError(`Status ${response.status}`, AxiosError.ERR_BAD_RESPONSE, config, null, response)
  }

  #createResponse({ url, data }) {
    if (url === '/catalog.json') return { status: 200, data: JSON.stringify(this.catalog) }

    const { events } = JSON.parse(data)
    this.receivedEvents.push(...events)
    return { status: 200, data: JSON.stringify({ acceptedCount: events.length }) }
  }
}
