module.exports = {
  presets: ['module:@react-native/babel-preset'],
  // The preset does not transform `export * as name`, which zod uses.
  plugins: ['@babel/plugin-transform-export-namespace-from', 'react-native-worklets/plugin'],
}
