import { LANGUAGE_CODES } from '@damla/common/languages';
import { findMatches, readPlist, readText } from './projectFiles';
import { projectText } from './xcodeProject';

const LANGUAGES = [...LANGUAGE_CODES].sort();

function readStringsKeys(filePath: string): string[] {
  return findMatches(readText(filePath), /^"(.+)" =/gm);
}

function readAndroidKeys(language: string): string[] {
  const directory = language === 'en' ? 'values' : `values-${language}`;
  return findMatches(
    readText(`android/shared/res/${directory}/strings.xml`),
    /<string name="(\w+)">/g,
  );
}

test('Info.plist lists every language', () => {
  const { CFBundleLocalizations } = readPlist('ios/Damla/Info.plist');

  expect(CFBundleLocalizations).toEqual(LANGUAGES);
});

test('the Xcode project lists every language', () => {
  const [regions] = findMatches(projectText, /knownRegions = \(([^)]+)\)/g);

  expect(findMatches(regions, /\b([a-z]+),/g).sort()).toEqual(LANGUAGES);
});

test('locales_config.xml lists every language', () => {
  const config = readText('android/app/src/main/res/xml/locales_config.xml');

  expect(findMatches(config, /android:name="(\w+)"/g)).toEqual(LANGUAGES);
});

describe.each(LANGUAGES)('the language %s', language => {
  test('has every permission reason', () => {
    expect(
      readStringsKeys(`ios/Damla/${language}.lproj/InfoPlist.strings`),
    ).toEqual(
      findMatches(readText('ios/Damla/Info.plist'), /(\w+UsageDescription)/g),
    );
  });

  test('has every Siri phrase, with the name of the app', () => {
    const source = readText('ios/Damla/Shortcuts.swift').replaceAll(
      '\\(.applicationName)',
      '${applicationName}',
    );
    const phrases = readText(
      `ios/Damla/${language}.lproj/AppShortcuts.strings`,
    );

    expect(findMatches(phrases, /^"(.+)" = .*\$\{applicationName\}/gm)).toEqual(
      findMatches(source, /phrases: \["(.+)"\]/g),
    );
  });

  test('has every iOS label', () => {
    expect(
      readStringsKeys(`ios/Shared/${language}.lproj/Localizable.strings`),
    ).toEqual(readStringsKeys('ios/Shared/en.lproj/Localizable.strings'));
  });

  test('has every Android label', () => {
    expect(readAndroidKeys(language)).toEqual(readAndroidKeys('en'));
  });
});
