const PRESET = 'module:@react-native/babel-preset';
const WORKLETS_PLUGIN = 'react-native-worklets/plugin';

// Test helpers register Jest hooks, so they must load before the first test.
const isLazyImport = specifier => !specifier.includes('test');

const isLibraryFile = (filename = '') => filename.includes('node_modules');

module.exports = {
  presets: [PRESET],
  plugins: [
    // zod 4 uses `export * as`, which the preset does not transform.
    '@babel/plugin-transform-export-namespace-from',
    WORKLETS_PLUGIN,
  ],
  overrides: [
    {
      // Jest has no UI thread, so the libraries' own worklets run as plain functions.
      test: isLibraryFile,
      env: { test: { plugins: [[WORKLETS_PLUGIN, false]] } },
    },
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
