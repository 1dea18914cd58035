const UNTRANSPILED_PACKAGES = [
  '(jest-)?react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  'standard-navigation',
  '@gorhom',
  '@shopify/flash-list',
  'lucide-react-native',
  'uuid',
];

module.exports = {
  preset: '@react-native/jest-preset',
  // The default leaves one core unused, which is half of a two-core machine.
  maxWorkers: '100%',
  // A worker otherwise grows to 1.5 GB, and Jest allows it only 500 ms to exit.
  workerIdleMemoryLimit: '600MB',
  roots: [
    '<rootDir>/src',
    '<rootDir>/common',
    '<rootDir>/dev',
    '<rootDir>/panel/src',
  ],
  resolver: 'react-native-reanimated/jest/resolver.js',
  setupFiles: [
    'react-native-gesture-handler/jestSetup.js',
    '@shopify/flash-list/jestSetup.js',
  ],
  setupFilesAfterEnv: ['<rootDir>/dev/testing/jestSetup.js'],
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [
    `node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')})/)`,
    // React's renderer is plain JavaScript, and the largest file that tests load.
    'react-native/Libraries/Renderer/implementations/',
  ],
  // Reading a global is slow in Jest's sandbox, and React reads these for every element.
  sandboxInjectedGlobals: [
    'Array',
    'Error',
    'JSON',
    'Map',
    'Math',
    'Number',
    'Object',
    'Reflect',
    'RegExp',
    'Set',
    'String',
    'Symbol',
    'WeakMap',
  ],
  // The first test of a file pays for transforming the app on a cold cache.
  testTimeout: 120_000,
};
