// Starts the API server, the phone bundler and the browser preview. Stopping one stops all three.
import { spawnSync } from 'node:child_process'
import { existsSync } from 'node:fs'
import { parseArgs } from 'node:util'

import { concurrently } from 'concurrently'

const PREVIEW_PORT = 8082
const PREVIEW_ORIGINS = [`http://localhost:${PREVIEW_PORT}`, `http://127.0.0.1:${PREVIEW_PORT}`]
const EXPO_ENV = { EXPO_NO_TYPESCRIPT_SETUP: '1' }

const { values: options } = parseArgs({ options: { 'fake-server': { type: 'boolean' } } })

function prepareServer() {
  if (!existsSync('server/.venv')) {
    console.error("server/.venv is missing. Install the server's packages as README.md describes.")
    process.exit(1)
  }
  // On failure this prints one line. The server still starts, because only POST /events needs the database.
  spawnSync('.venv/bin/python', ['-m', 'dev.prepare_database'], { cwd: 'server', stdio: 'inherit' })

  return {
    // A phone reaches the server over the local network, so it listens on all interfaces.
    command:
      '.venv/bin/uvicorn panetto_server.main:create_app --factory --host 0.0.0.0 --no-access-log --log-level warning',
    cwd: 'server',
    env: { CORS_ORIGINS: JSON.stringify(PREVIEW_ORIGINS) },
  }
}

const serverCommand = options['fake-server'] ? 'node dev/fakeServer/server.mjs' : prepareServer()
console.log(`Browser preview: ${PREVIEW_ORIGINS[0]}`)

const { result } = concurrently(
  [
    serverCommand,
    { command: 'expo start', env: EXPO_ENV },
    // Only one Expo process can own the terminal's keys and QR code.
    { command: `expo start dev/preview --port ${PREVIEW_PORT} < /dev/null > /dev/null`, env: EXPO_ENV },
  ],
  { raw: true, killOthersOn: ['failure', 'success'] },
)
result.catch(() => (process.exitCode = 1))
