import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const ROOT_DIRECTORY = path.join(__dirname, '..');

function readFile(filePath) {
  return readFileSync(path.join(ROOT_DIRECTORY, filePath), 'utf8');
}

function listFiles(directory, pattern) {
  return readdirSync(path.join(ROOT_DIRECTORY, directory)).filter(name =>
    pattern.test(name),
  );
}

function findUsageDescriptionKeys(text) {
  return text.match(/\w+UsageDescription/g).sort();
}

const infoPlist = readFile('ios/Damla/Info.plist');
const xcodeProject = readFile('ios/Damla.xcodeproj/project.pbxproj');
const androidManifest = readFile('android/app/src/main/AndroidManifest.xml');

test.each(listFiles('ios/Damla', /\.(swift|mm)$/))(
  'Xcode compiles %s',
  fileName => {
    expect(xcodeProject).toContain(`/* ${fileName} in Sources */,`);
  },
);

test.each(listFiles('assets/fonts', /\.ttf$/))(
  'iOS registers the font %s',
  fileName => {
    expect(infoPlist).toContain(`<string>fonts/${fileName}</string>`);
  },
);

test.each(listFiles('src/i18n/locales', /^[a-z]{2}$/))(
  'iOS has every permission reason in %s',
  language => {
    const stringsPath = `Damla/${language}.lproj/InfoPlist.strings`;

    expect(xcodeProject).toContain(stringsPath);
    expect(findUsageDescriptionKeys(readFile(`ios/${stringsPath}`))).toEqual(
      findUsageDescriptionKeys(infoPlist),
    );
  },
);

test('both platforms register the damla:// scheme', () => {
  expect(infoPlist).toContain('<string>damla</string>');
  expect(androidManifest).toContain('android:scheme="damla"');
});
