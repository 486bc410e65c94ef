module.exports = {
  dependencies: {
    // iOS scans with AVFoundation. This package's ML Kit dependency breaks simulator builds.
    'react-native-vision-camera-barcode-scanner': { platforms: { ios: null } },
  },
}
