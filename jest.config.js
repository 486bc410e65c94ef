// Far from both studios, so that a date formatted in the phone's timezone fails its test.
process.env.TZ = 'America/Los_Angeles'

const UNTRANSPILED_PACKAGES = [
  '@notifee',
  '@react-native',
  '@react-navigation',
  '@reduxjs/toolkit',
  '@shopify/flash-list',
  'immer',
  'lucide-react-native',
  'react-native',
  'react-redux',
  'uuid',
]

module.exports = {
  fakeTimers: { enableGlobally: true },
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/src', '<rootDir>/test'],
  setupFiles: ['react-native-gesture-handler/jestSetup', '@shopify/flash-list/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/support/setup.ts'],
  // With an empty Babel cache, a file's first test also compiles the modules that load lazily.
  testTimeout: 180_000,
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [`node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')}))`],
}
