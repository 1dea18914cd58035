const { readdirSync } = require('node:fs');
const path = require('node:path');

// A directory of src/ imports only from its own row and the rows after it.
const LAYERS = [
  ['navigation'],
  ['screens'],
  ['components', 'sync', 'auth', 'preferences'],
  ['api', 'services', 'theme', 'i18n', 'utils'],
];

// Only src/platform imports these; other code reaches them through useServices.
const NATIVE_ONLY_PACKAGES = [
  '@invertase/*',
  '@notifee/*',
  '@react-native-async-storage/*',
  '@react-native-clipboard/*',
  '@react-native-community/*',
  '@react-native-google-signin/*',
  '@react-native-ml-kit/*',
  '@rnmapbox/*',
  '@sayem314/*',
  'react-native-*',
  '!react-native-gesture-handler',
  '!react-native-keyboard-controller',
  '!react-native-reanimated',
  '!react-native-safe-area-context',
  '!react-native-screens',
  '!react-native-svg',
  '!react-native-toast-message',
  '!react-native-worklets',
];

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: layer.map(name => `src/${name}`),
  from: LAYERS.slice(0, index + 1)
    .flat()
    .map(name => `src/${name}`),
}));

function getAreaZones(areasDirectory) {
  return readdirSync(path.join(__dirname, areasDirectory)).map(area => ({
    target: `${areasDirectory}/${area}`,
    from: areasDirectory,
    except: [area],
    message: 'Move code that two areas share to components.',
  }));
}

const lucideBarrel = {
  name: 'lucide-react-native',
  allowTypeImports: true,
  message: 'Import lucide-react-native/icons/<name>; the barrel adds 1.5 MB.',
};

module.exports = {
  root: true,
  extends: '@react-native',
  plugins: ['import'],
  ignorePatterns: [
    '/build',
    '/server',
    '/screenshots',
    '/test-results',
    'dist',
    'generated',
  ],
  settings: {
    'import/resolver': { node: { extensions: ['.ts', '.tsx', '.js'] } },
  },
  overrides: [
    { files: ['*.mts'], parser: '@typescript-eslint/parser' },
    {
      files: ['*.ts', '*.tsx'],
      rules: {
        '@typescript-eslint/ban-ts-comment': 'error',
        '@typescript-eslint/no-explicit-any': 'error',
      },
    },
    {
      files: ['src/**', 'common/**', 'panel/**', 'index.js'],
      excludedFiles: '*.test.*',
      rules: {
        'import/no-restricted-paths': [
          'error',
          {
            basePath: __dirname,
            zones: [
              ...layerZones,
              ...getAreaZones('src/screens'),
              ...getAreaZones('panel/src/pages'),
              {
                target: 'panel/src/!(pages|routes)/**',
                from: 'panel/src/pages',
              },
              { target: '.', from: ['dev', 'e2e'] },
              { target: ['common', 'panel'], from: 'src' },
              { target: ['common', 'src'], from: 'panel' },
              {
                target: ['src/*', 'src/!(platform)/**'],
                from: 'src/platform',
              },
            ],
          },
        ],
      },
    },
    {
      files: ['src/**/*.{ts,tsx}'],
      excludedFiles: ['src/platform/**', '*.test.*'],
      rules: {
        'react-native/no-unused-styles': 'error',
        '@typescript-eslint/no-restricted-imports': [
          'error',
          {
            paths: [
              lucideBarrel,
              {
                name: 'react-native',
                importNames: ['Alert', 'Linking', 'Share'],
                message: 'Use ConfirmDialog or a service.',
              },
            ],
            patterns: [{ group: NATIVE_ONLY_PACKAGES }],
          },
        ],
      },
    },
    {
      files: ['dev/preview/**', 'panel/**', 'e2e/**'],
      env: { browser: true, node: true },
    },
  ],
};
