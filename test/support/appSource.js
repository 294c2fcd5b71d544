import { readdirSync, readFileSync } from 'node:fs'
import { join } from 'node:path'

const APP_DIRECTORY = join(__dirname, '../../app')

const APP_SOURCE = readdirSync(APP_DIRECTORY, { recursive: true })
  .filter(path => path.endsWith('.js') && !path.includes('generated'))
  .map(path => readFileSync(join(APP_DIRECTORY, path), 'utf8'))
  .join('\n')

/** Returns the first capture group of each match of the global `pattern` in app/, excluding generated files. */
export function findInAppSource(pattern) {
  return [...APP_SOURCE.matchAll(pattern)].map(([, capturedText]) => capturedText)
}
