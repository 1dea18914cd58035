const PRESET = 'module:@react-native/babel-preset';

// Test helpers register Jest hooks, so they must load before the first test.
const isLazyImport = specifier => !specifier.includes('test');

module.exports = {
  presets: [PRESET],
  plugins: [
    // zod 4 uses `export * as`, which the preset does not transform.
    '@babel/plugin-transform-export-namespace-from',
    'react-native-worklets/plugin',
  ],
  env: {
    test: {
      // Like Metro's inline requires: a test evaluates only the modules that it uses.
      presets: [[PRESET, { lazyImportExportTransform: isLazyImport }]],
      // Jest cannot evaluate the dynamic imports that load a language.
      plugins: ['@babel/plugin-transform-dynamic-import'],
    },
  },
};
