const { defineConfig, globalIgnores } = require('eslint/config')
const expoConfig = require('eslint-config-expo/flat')
const importSortPlugin = require('eslint-plugin-simple-import-sort')
const globals = require('globals')

// A directory may import from its own layer and from the layers after it.
const LAYERS = [
  ['screens', 'navigation'],
  ['components'],
  ['hooks', 'context', 'style'],
  ['store'],
  ['services', 'api', 'catalog', 'i18n', 'config'],
  ['domain'],
].map(layer => layer.map(directory => `./app/${directory}`))

const IMPORT_ZONES = [
  { target: ['./app', './index.js'], from: ['./dev', './test', './e2e', './benchmarks', './scripts', './server'] },
  ...LAYERS.slice(1).map((layer, index) => ({ target: layer, from: LAYERS.slice(0, index + 1).flat() })),
]

// Node and Chromium have all of these, so no test would notice their use.
const MISSING_ON_HERMES = [
  ...['PluralRules', 'RelativeTimeFormat', 'DurationFormat', 'ListFormat', 'Segmenter'].map(property => ({
    object: 'Intl',
    property,
  })),
  { object: 'crypto', property: 'randomUUID' },
  { property: 'formatToParts' },
  { property: 'toSorted' },
].map(restriction => ({ ...restriction, message: 'Hermes does not support it on every platform.' }))

module.exports = defineConfig([
  globalIgnores(['**/generated/', '**/.expo/', 'server/', 'build/', 'android/', 'ios/']),
  expoConfig,
  {
    plugins: { 'simple-import-sort': importSortPlugin },
    rules: {
      'simple-import-sort/imports': 'error',
      'react/no-unknown-property': ['error', { ignore: ['onScrollEnd'] }],
    },
  },
  {
    ignores: ['app/**', 'index.js'],
    languageOptions: { globals: globals.node },
  },
  {
    files: ['test/**'],
    languageOptions: { globals: globals.jest },
  },
  {
    files: ['app/**', 'index.js'],
    rules: {
      'no-console': 'error',
      'import/no-restricted-paths': ['error', { zones: IMPORT_ZONES }],
      'no-restricted-properties': ['error', ...MISSING_ON_HERMES],
    },
  },
  {
    files: ['app/**'],
    ignores: ['app/services/**'],
    rules: { 'no-restricted-imports': ['error', 'expo-notifications', '@react-native-async-storage/async-storage'] },
  },
  {
    files: ['app/domain/**'],
    rules: {
      'no-restricted-imports': ['error', { patterns: [{ regex: '^[^.]', message: 'domain/ imports no packages.' }] }],
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'MemberExpression[object.name="Date"][property.name="now"], NewExpression[callee.name="Date"][arguments.length=0]',
          message: 'domain/ reads no clock: take currentTimeMs as a parameter.',
        },
      ],
    },
  },
])
