import { execFileSync } from 'node:child_process'
import { mkdtempSync, readFileSync, rmSync, statSync } from 'node:fs'
import { tmpdir } from 'node:os'
import path from 'node:path'

const EXPORT_TIMEOUT_MS = 20 * 60_000
const EXPORT_ENVIRONMENT = {
  EXPO_PUBLIC_API_URL: 'https://api.example.com',
  EXPO_NO_TYPESCRIPT_SETUP: '1',
  EXPO_OFFLINE: '1',
}

/**
 * Exports the release bundle of `platform` into a temporary directory, and returns its size, source map and assets.
 * @param {'ios' | 'android'} platform
 * @param {string[]} extraFlags passed to `expo export`
 */
export function exportBundle(platform, extraFlags = []) {
  const outputDirectory = mkdtempSync(path.join(tmpdir(), 'panetto-export-'))
  const flags = ['--platform', platform, '--source-maps', '--output-dir', outputDirectory, ...extraFlags]
  try {
    execFileSync('npx', ['expo', 'export', ...flags], {
      env: { ...process.env, ...EXPORT_ENVIRONMENT },
      stdio: 'pipe',
      timeout: EXPORT_TIMEOUT_MS,
    })
    return readExport(outputDirectory, platform)
  } finally {
    rmSync(outputDirectory, { recursive: true, force: true })
  }
}

function readExport(outputDirectory, platform) {
  const readJson = filePath => JSON.parse(readFileSync(path.join(outputDirectory, filePath), 'utf8'))
  const getByteCount = filePath => statSync(path.join(outputDirectory, filePath)).size
  const { bundle, assets } = readJson('metadata.json').fileMetadata[platform]
  // Assets with the same content share one file, which the metadata lists once for each of them.
  const extensionsByPath = new Map(assets.map(asset => [asset.path, asset.ext]))

  return {
    byteCount: getByteCount(bundle),
    sourceMap: readJson(`${bundle}.map`),
    assets: Array.from(extensionsByPath, ([filePath, extension]) => ({ extension, byteCount: getByteCount(filePath) })),
  }
}
