import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import {
  findMatches,
  listFiles,
  readFiles,
  readText,
  runCommand,
} from './projectFiles';

describe('codegen', () => {
  const outputDirectory = mkdtempSync(path.join(tmpdir(), 'damla-codegen-'));

  beforeAll(() => {
    runCommand('node', [
      'node_modules/react-native/scripts/generate-codegen-artifacts.js',
      '--path=.',
      '--targetPlatform=all',
      `--outputPath=${outputDirectory}`,
    ]);
  });

  afterAll(() => rmSync(outputDirectory, { recursive: true }));

  test.each(listFiles(['ios/Damla'], /Module\.mm$/))(
    '%s implements its generated protocol',
    filePath => {
      const name = path.basename(filePath, 'Module.mm');
      const [protocol] = findMatches(
        readFiles([outputDirectory], /ios\/.*\/DamlaSpecs\.h$/),
        new RegExp(`@protocol Native${name}Spec(.+?)@end`, 'gs'),
      );
      const findSignatures = (source: string) =>
        findMatches(source.replace(/\s+/g, ' '), /(- \(.+?) ?[;{]/g);

      expect(findSignatures(readText(filePath))).toEqual(
        expect.arrayContaining(findSignatures(protocol)),
      );
    },
  );

  test.each(listFiles(['android/app/src'], /Module\.kt$/))(
    '%s overrides its generated abstract methods',
    filePath => {
      const source = readText(filePath);
      const [name] = findMatches(source, /Native(\w+)Spec\(/g);
      const spec = readFiles(
        [outputDirectory],
        new RegExp(`/Native${name}Spec\\.java$`),
      );

      expect(findMatches(source, /override fun (\w+)/g)).toEqual(
        expect.arrayContaining(findMatches(spec, /abstract \w+ (\w+)\(/g)),
      );
    },
  );
});

test('Objective-C calls exactly the selectors that Swift exports', () => {
  const calledSelectors = findMatches(
    readText('ios/Damla/SystemSurfacesModule.mm'),
    /\[SystemSurfacesAdapter ([\w: ]+)/g,
  ).map(call => call.replace(/:\w* ?/g, ':'));
  const swiftSource = readText('ios/Damla/SystemSurfacesAdapter.swift');

  expect(calledSelectors).toEqual(findMatches(swiftSource, / @objc\((.+)\)/g));
});

test('autolinking limits single-platform libraries to their platform', () => {
  const { dependencies } = JSON.parse(
    runCommand('node', ['node_modules/react-native/cli.js', 'config']),
  );
  const iosOnly = { platforms: { ios: expect.anything(), android: null } };
  const androidOnly = { platforms: { ios: null, android: expect.anything() } };

  expect(dependencies).toMatchObject({
    '@react-native-ml-kit/translate-text': androidOnly,
    'react-native-ios-translate-tasks': iosOnly,
    'react-native-vision-camera-barcode-scanner': androidOnly,
    'react-native-watch-connectivity': iosOnly,
  });
});

test.each(listFiles(['patches'], /\.patch$/))('%s is applied', filePath => {
  expect(() =>
    runCommand('git', ['apply', '--reverse', '--check', filePath]),
  ).not.toThrow();
});

test('the lock file has neither Expo nor Firebase', () => {
  const { packages } = JSON.parse(readText('package-lock.json'));
  const pattern = /node_modules\/(expo$|firebase$|@(react-native-)?firebase\/)/;

  expect(Object.keys(packages).filter(name => pattern.test(name))).toEqual([]);
});
