module.exports = {
  dependencies: {
    // Its iOS side translates nothing, yet links all of ML Kit.
    '@react-native-ml-kit/translate-text': { platforms: { ios: null } },
    'react-native-ios-translate-tasks': { platforms: { android: null } },
    // iOS reads QR codes with AVFoundation, and ML Kit breaks simulator builds.
    'react-native-vision-camera-barcode-scanner': { platforms: { ios: null } },
    // Its Android stub overrides a method that its spec lacks, and does not compile.
    'react-native-watch-connectivity': { platforms: { android: null } },
  },
};
