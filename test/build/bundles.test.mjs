import assert from 'node:assert/strict'
import path from 'node:path'
import { before, describe, it } from 'node:test'

import { exportBundle } from '../../scripts/exportBundle.mjs'

for (const platform of ['ios', 'android']) {
  describe(`${platform} release bundle`, () => {
    // Each path starts with a slash, and is relative to the repository root.
    let sourcePaths
    const findSourcePaths = pattern => sourcePaths.filter(sourcePath => pattern.test(sourcePath)).sort()

    before(() => {
      // The source map of Hermes bytecode omits JSON and asset modules.
      sourcePaths = exportBundle(platform, ['--no-bytecode']).sourceMap.sections.flatMap(({ map }) => map.sources)
    })

    it('contains the phone entry point, the app and the real reminders', () => {
      for (const expectedPath of ['/index.js', '/app/App.js', '/app/services/reminders.js']) {
        assert.ok(sourcePaths.includes(expectedPath), `The source map does not list ${expectedPath}`)
      }
    })

    it('contains no development or test module', () => {
      assert.deepEqual(findSourcePaths(/^\/(dev|test|e2e|benchmarks)\//), [])
    })

    it('contains no module of react-native-web', () => {
      assert.deepEqual(findSourcePaths(/\/node_modules\/react-native-web\//), [])
    })

    it('contains exactly three font files', () => {
      const fontFileNames = findSourcePaths(/\.(ttf|otf|woff2?)$/).map(fontPath => path.basename(fontPath))

      assert.deepEqual(fontFileNames, [
        'AtkinsonHyperlegible_400Regular.ttf',
        'AtkinsonHyperlegible_700Bold.ttf',
        'EBGaramond_500Medium.ttf',
      ])
    })
  })
}
