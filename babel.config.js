const { version: runtimeVersion } = require('@babel/runtime/package.json')

module.exports = {
  // Without the version, Babel copies its newer helpers into every module that needs them.
  presets: [['module:@react-native/babel-preset', { enableBabelRuntime: runtimeVersion }]],
  plugins: [
    './scripts/inlineApiUrl.js',
    // The preset does not transform `export * as name`, which zod uses.
    '@babel/plugin-transform-export-namespace-from',
    // Metro does not tree-shake, and react-native-calendars imports one function from 'lodash'.
    ['import', { camel2DashComponentName: false, libraryDirectory: '', libraryName: 'lodash' }],
  ],
}
