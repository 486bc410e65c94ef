module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    './scripts/inlineApiUrl.js',
    // The preset does not transform `export * as name`, which zod uses.
    '@babel/plugin-transform-export-namespace-from',
  ],
}
