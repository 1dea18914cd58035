import kotlin from '@ast-grep/lang-kotlin';
import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage, type SgNode } from '@ast-grep/napi';
import { XMLValidator } from 'fast-xml-parser';
import {
  ANDROID_DIRECTORIES,
  IOS_DIRECTORIES,
  listFiles,
  readPlist,
  readText,
} from './projectFiles';

const DIRECTORIES = [...IOS_DIRECTORIES, ...ANDROID_DIRECTORIES];

registerDynamicLanguage({ kotlin, swift });

/** The parser represents a missing token as a node without text. */
function findErrorLines(node: SgNode): number[] {
  return node.kind() === 'ERROR' || node.text() === ''
    ? [node.range().start.line + 1]
    : node.children().flatMap(findErrorLines);
}

test.each([
  ['swift', 'struct Card {'],
  ['kotlin', 'fun main( {}'],
])('the %s parser detects an unbalanced bracket', (language, source) => {
  expect(findErrorLines(parse(language, source).root())).toContain(1);
});

test.each(listFiles(DIRECTORIES, /\.(swift|kt)$/))('%s parses', filePath => {
  const language = filePath.endsWith('.kt') ? 'kotlin' : 'swift';
  const root = parse(language, readText(filePath)).root();

  expect(findErrorLines(root)).toEqual([]);
});

test.each(listFiles(DIRECTORIES, /\.(xml|storyboard)$/))(
  '%s is well-formed',
  filePath => {
    expect(XMLValidator.validate(readText(filePath))).toBe(true);
  },
);

test.each(listFiles(DIRECTORIES, /\.(plist|entitlements|xcprivacy)$/))(
  '%s is a property list',
  filePath => {
    expect(readPlist(filePath)).not.toEqual({});
  },
);

test.each(listFiles(DIRECTORIES, /\.strings$/))(
  '%s has one quoted pair on each line',
  filePath => {
    expect(readText(filePath)).toMatch(/^("[^"\n]+" = "[^"\n]+";\n)+$/);
  },
);

test.each(listFiles(DIRECTORIES, /strings\.xml$/))(
  '%s has no unescaped apostrophe',
  filePath => {
    expect(readText(filePath)).not.toMatch(/[^\\]'/);
  },
);
