import path from 'node:path';
import {
  findMatches,
  hasFile,
  IOS_DIRECTORIES,
  listFiles,
  readPlist,
  readText,
} from './projectFiles';
import {
  getPhasePaths,
  getSettingValues,
  objects,
  projectText,
} from './xcodeProject';

const TARGETS = ['Damla', 'DamlaWidgets', 'DamlaWatch'];
const BUILT_FILE = /\.(swift|mm|strings|xcassets|xcprivacy|storyboard)$/;

function getBuiltFiles(target: string): string[] {
  return [
    ...getPhasePaths(target, 'PBXSourcesBuildPhase'),
    ...getPhasePaths(target, 'PBXResourcesBuildPhase'),
  ].map(filePath => `ios/${filePath}`);
}

test('every object reference of the Xcode project resolves', () => {
  expect(findMatches(projectText, /\b([0-9A-F]{24})\b/g)).toEqual(
    Object.keys(objects).sort(),
  );
});

test('every source and resource belongs to a target', () => {
  expect(TARGETS.flatMap(getBuiltFiles)).toEqual(
    expect.arrayContaining(listFiles(IOS_DIRECTORIES, BUILT_FILE)),
  );
});

describe.each(TARGETS)('the target %s', target => {
  const builtFiles = getBuiltFiles(target);

  test('builds every file of its directory', () => {
    expect(builtFiles).toEqual(
      expect.arrayContaining(listFiles([`ios/${target}`], BUILT_FILE)),
    );
  });

  test('refers only to existing files', () => {
    const infoPlists = getSettingValues(target, 'INFOPLIST_FILE');
    const filePaths = [...builtFiles, ...infoPlists.map(name => `ios/${name}`)];

    expect(filePaths.filter(filePath => !hasFile(filePath))).toEqual([]);
  });

  test('uses no declaration from a shared file that it does not build', () => {
    const source = builtFiles
      .filter(filePath => filePath.endsWith('.swift'))
      .map(readText)
      .join('\n');
    const missingNames = listFiles(['ios/Shared'], /\.swift$/)
      .filter(filePath => !builtFiles.includes(filePath))
      .flatMap(filePath =>
        findMatches(readText(filePath), /^(?:struct|enum|func) (\w+)/gm),
      );

    expect(missingNames.filter(name => source.includes(name))).toEqual([]);
  });
});

test('the app embeds the widgets and the watch app', () => {
  expect(getPhasePaths('Damla', 'PBXCopyFilesBuildPhase').sort()).toEqual([
    'DamlaWatch.app',
    'DamlaWidgets.appex',
  ]);
});

test.each(listFiles(['assets/fonts'], /\.ttf$/))(
  'Info.plist registers %s',
  filePath => {
    expect(readPlist('ios/Damla/Info.plist').UIAppFonts).toContain(
      path.relative('assets', filePath),
    );
  },
);
