import {
  ANDROID_MANIFEST,
  findMatches,
  hasFile,
  listFiles,
  readFiles,
  readText,
} from './projectFiles';

const WIDGET_LIBRARY_RESOURCES =
  'node_modules/react-native-android-widget/android/src/main/res';

/** Libraries may add these. Android grants them without a prompt. */
const ACCEPTED_LIBRARY_PERMISSIONS = [
  'ACCESS_NETWORK_STATE',
  'ACCESS_WIFI_STATE',
  'NFC',
  'VIBRATE',
  'WAKE_LOCK',
];

const PERMISSION_NAME =
  /<uses-permission\s[^>]*"android\.permission\.([\w.]+)"/g;

/** Return `type/name` for each resource file, value, view id and generated value. */
function listResources(directories: string[], gradleScript: string): string[] {
  const xml = readFiles(directories, /\.xml$/);
  const paths = listFiles(directories, /\.\w+$/).join('\n');
  return [
    ...paths.matchAll(/res\/([a-z]+)[\w-]*\/(\w+)\./g),
    ...xml.matchAll(/<(color|string|style) name="([\w.]+)"/g),
    ...xml.matchAll(/@\+(id)\/(\w+)/g),
    ...gradleScript.matchAll(/resValue "(\w+)", "(\w+)"/g),
  ].map(([, type, name]) => `${type}/${name}`);
}

describe.each(['app', 'wear'])('the module %s', moduleName => {
  const sourceDirectory = `android/${moduleName}/src/main`;
  const directories = [sourceDirectory, 'android/shared'];
  const source = readFiles(directories, /\.(kt|xml)$/);

  test('defines every class of its manifest', () => {
    const manifest = readText(`${sourceDirectory}/AndroidManifest.xml`);
    const classNames = findMatches(
      manifest,
      /<(?:application|activity|receiver|service)\s[^>]*android:name="\.(\w+)"/g,
    );

    expect(findMatches(source, /^class (\w+)/gm)).toEqual(
      expect.arrayContaining(classNames),
    );
  });

  test('defines every resource that it refers to', () => {
    const resources = listResources(
      [...directories, WIDGET_LIBRARY_RESOURCES],
      readText(`android/${moduleName}/build.gradle`),
    );
    const references = [
      ...findMatches(source, /[">]@([a-z]+\/[\w.]+)/g),
      ...findMatches(source, /[^.\w]R\.([a-z]+\.\w+)/g).map(reference =>
        reference.replace('.', '/'),
      ),
    ];

    expect(references.filter(name => !resources.includes(name))).toEqual([]);
  });
});

test('each permission of a library is declared, removed or accepted', () => {
  const { dependencies } = JSON.parse(readText('package.json'));
  const libraryDirectories = Object.keys(dependencies)
    .map(name => `node_modules/${name}/android/src/main`)
    .filter(hasFile);
  const libraryManifests = readFiles(libraryDirectories, /AndroidManifest/);

  expect([
    ...findMatches(readText(ANDROID_MANIFEST), PERMISSION_NAME),
    ...ACCEPTED_LIBRARY_PERMISSIONS,
  ]).toEqual(
    expect.arrayContaining(findMatches(libraryManifests, PERMISSION_NAME)),
  );
});

test('JavaScript draws every widget provider', () => {
  const providers = readFiles(['android/app/src'], /\.kt$/);
  const renderer = readText('src/platform/widgets/androidWidgets.tsx');

  expect(findMatches(renderer, /(\w+): \{ cardsKey/g)).toEqual(
    findMatches(providers, /class (\w+) : RNWidgetProvider/g),
  );
});
