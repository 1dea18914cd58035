import {
  ANDROID_MANIFEST,
  findMatches,
  readPlist,
  readText,
} from './projectFiles';
import { getSettingValues } from './xcodeProject';

const gradleScript = readText('android/application.gradle');
const serverSource = readText('server/damla/website/app_association.py');
const manifest = readText(ANDROID_MANIFEST);
const [applicationId] = findMatches(gradleScript, /applicationId "(.+)"/g);

test.each([
  ['Damla', ''],
  ['DamlaWidgets', '.widgets'],
  ['DamlaWatch', '.watchkitapp'],
])('the bundle ID of %s derives from the application ID', (target, suffix) => {
  expect(getSettingValues(target, 'PRODUCT_BUNDLE_IDENTIFIER')).toEqual([
    applicationId + suffix,
  ]);
});

test('the watch app names the phone app as its companion', () => {
  expect(readPlist('ios/DamlaWatch/Info.plist')).toMatchObject({
    WKCompanionAppBundleIdentifier: applicationId,
  });
});

test.each([
  ['server/damla/website/app_association.py', /PACKAGE_NAME = "(.+)"/g],
  ['android/app/src/main/res/xml/shortcuts.xml', /targetPackage="(.+)"/g],
])('%s names the application ID', (filePath, pattern) => {
  expect(findMatches(readText(filePath), pattern)).toEqual([applicationId]);
});

test.each([
  ['android/application.gradle', /versionName "(.+)"/g],
  ['ios/Config/Project.xcconfig', /MARKETING_VERSION = (.+)/g],
])('%s has the version of package.json', (filePath, pattern) => {
  const { version } = JSON.parse(readText('package.json'));

  expect(findMatches(readText(filePath), pattern)).toEqual([version]);
});

test.each(['Damla', 'DamlaWidgets'])(
  '%s is entitled to the App Group of the snapshot',
  target => {
    const [entitlements] = getSettingValues(target, 'CODE_SIGN_ENTITLEMENTS');
    const storageSource = readText('ios/Shared/SnapshotStorage.swift');

    expect(
      readPlist(`ios/${entitlements}`)['com.apple.security.application-groups'],
    ).toEqual(findMatches(storageSource, /suiteName: "(.+)"/g));
  },
);

test('both platforms register the damla:// scheme', () => {
  expect(readText('ios/Damla/Info.plist')).toContain('<string>damla</string>');
  expect(manifest).toContain('android:scheme="damla"');
});

test('both platforms take the host of web links from APP_LINK_HOST', () => {
  expect(readText('ios/Damla/Damla.entitlements')).toContain(
    'applinks:$(APP_LINK_HOST',
  );
  expect(readText('android/app/build.gradle')).toMatch(
    /"appLinkHost".*"APP_LINK_HOST"/,
  );
  expect(manifest).toContain('android:host="${appLinkHost}"');
});

test('Android opens the paths that the server associates with iOS', () => {
  const [prefixes] = findMatches(serverSource, /^APP_PATH_PREFIXES = (.+)/gm);

  expect(findMatches(manifest, /pathPrefix="(.+)"/g)).toEqual(
    findMatches(prefixes, /"(.+?)"/g),
  );
});

test.each([
  'ios/Damla/Shortcuts.swift',
  'android/app/src/main/res/xml/shortcuts.xml',
])('%s links to every shortcut route', filePath => {
  const [routes] = findMatches(
    readText('src/itemRoutes.ts'),
    /const SHORTCUT_ROUTES([^;]+);/g,
  );

  expect(
    findMatches(readText(filePath), /damla:\/\/open\/shortcut\/(\w+)/g),
  ).toEqual(findMatches(routes, /^ {2}(\w+):/gm));
});
