// Clock times in expectations, and the daylight saving test, are in this zone.
process.env.TZ = 'Europe/Berlin'

// Packages that ship ES modules or Flow, and so need Babel.
const TRANSFORMED_PACKAGES = [
  '@?react-native',
  '@?expo',
  '@react-navigation',
  '@shopify/flash-list',
  'standard-navigation',
  'react-error-boundary',
  'mobx',
  'p-limit',
  'yocto-queue',
  'fast-check',
  'pure-rand',
]

module.exports = {
  // The first test of a cold run includes Babel's transform of React Native's lazily loaded modules.
  testTimeout: 120_000,
  workerIdleMemoryLimit: '1GB',
  projects: ['ios', 'android'].map(platform => ({
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/test'],
    testMatch: ['**/*.test.js'],
    // Jest's cleanup wraps the setters of shared globals once per test file, which can overflow the stack.
    testEnvironmentOptions: { customExportConditions: ['react-native'], globalsCleanup: 'off' },
    resolver: 'react-native-reanimated/jest/resolver',
    setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/support/mockNativeModules.js'],
    setupFilesAfterEnv: ['<rootDir>/test/support/resetEnvironment.js'],
    transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`],
  })),
}
