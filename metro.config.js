const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config')

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // Babel inlines LENTUR_API_URL, so a cached module is valid for one value only.
  cacheVersion: `apiUrl:${process.env.LENTUR_API_URL ?? ''}`,
  resolver: { blockList: /[/\\]server[/\\]\.(venv|data)[/\\].*/ },
})
