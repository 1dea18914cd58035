module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    // zod 4 uses `export * as`, which the preset does not transform.
    '@babel/plugin-transform-export-namespace-from',
    'react-native-worklets/plugin',
  ],
  // Jest cannot evaluate the dynamic imports that load a language.
  env: { test: { plugins: ['@babel/plugin-transform-dynamic-import'] } },
};
