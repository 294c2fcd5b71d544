// Serves catalog.json from this directory and prints the usage events that it receives.
import { readFile } from 'node:fs/promises'
import { createServer } from 'node:http'
import { json as readJson } from 'node:stream/consumers'

const PORT = 8000
const HEADERS = {
  'Content-Type': 'application/json',
  'Access-Control-Allow-Origin': '*',
  'Access-Control-Allow-Headers': 'Content-Type',
}

const HANDLERS_BY_ROUTE = {
  'GET /catalog.json': () => readFile(new URL('catalog.json', import.meta.url)),
  'OPTIONS /events': () => '',
  'POST /events': async request => {
    const { events } = await readJson(request)
    console.log('Usage events:', events.map(({ name }) => name).join(', '))
    return JSON.stringify({ acceptedCount: events.length })
  },
}

createServer(async (request, response) => {
  const handleRequest = HANDLERS_BY_ROUTE[`${request.method} ${request.url}`]
  if (!handleRequest) return response.writeHead(404, HEADERS).end()

  try {
    const body = await handleRequest(request)
    response.writeHead(200, HEADERS).end(body)
  } catch (error) {
    response.writeHead(400, HEADERS).end(JSON.stringify({ detail: error.message }))
  }
}).listen(PORT)
