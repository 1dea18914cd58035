import { existsSync, readdirSync } from 'node:fs';
import path from 'node:path';
import { TRANSLATED_LANGUAGES } from '@damla/common/languages';

const PROJECT_ROOT = path.resolve(__dirname, '../..');
const SOURCE_DIRECTORIES = ['common', 'src', 'panel/src', 'server/damla'];
const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;

// These forms may spell the number out: "one hour", "ساعتان".
const SPELLED_OUT_FORMS = /_(zero|one|two)$/;

function findLocaleDirectories() {
  return SOURCE_DIRECTORIES.filter(directory =>
    existsSync(path.join(PROJECT_ROOT, directory)),
  ).flatMap(directory =>
    readdirSync(path.join(PROJECT_ROOT, directory), { recursive: true })
      .filter(entry => path.basename(entry) === 'locales')
      .map(entry => path.join(directory, entry)),
  );
}

function listNamespaces(directory, language) {
  return readdirSync(path.join(PROJECT_ROOT, directory, language))
    .filter(fileName => fileName.endsWith('.json'))
    .map(fileName => path.basename(fileName, '.json'));
}

function flattenCatalogue(value, key) {
  return typeof value === 'string'
    ? [[key, value]]
    : Object.entries(value).flatMap(([name, child]) =>
        flattenCatalogue(child, `${key}.${name}`),
      );
}

function readTexts(directory, language) {
  return Object.fromEntries(
    listNamespaces(directory, language).flatMap(namespace =>
      flattenCatalogue(
        require(
          path.join(PROJECT_ROOT, directory, language, `${namespace}.json`),
        ),
        namespace,
      ),
    ),
  );
}

/** Return the key of the English `other` form if `key` is a plural form, otherwise `key`. */
function getReferenceKey(key, englishTexts) {
  const otherKey = key.replace(PLURAL_SUFFIX, '_other');
  return otherKey in englishTexts ? otherKey : key;
}

function getExpectedKeys(englishTexts, language) {
  const forms = new Intl.PluralRules(language).resolvedOptions()
    .pluralCategories;
  const keys = Object.keys(englishTexts).flatMap(key =>
    getReferenceKey(key, englishTexts).endsWith('_other')
      ? forms.map(form => key.replace(PLURAL_SUFFIX, `_${form}`))
      : key,
  );
  return [...new Set(keys)].sort();
}

function getPlaceholders(key, text = '') {
  const names = new Set(
    Array.from(text.matchAll(/\{\{\s*(\w+)/g), match => match[1]),
  );
  if (SPELLED_OUT_FORMS.test(key)) {
    names.delete('count');
  }
  return [...names].sort().join();
}

const localeDirectories = findLocaleDirectories();

describe.each(TRANSLATED_LANGUAGES)('%s', language => {
  describe.each(localeDirectories)('in %s', directory => {
    const englishTexts = readTexts(directory, 'en');
    const texts = readTexts(directory, language);

    test('has the English keys, each with the plural forms of the language', () => {
      expect(Object.keys(texts).sort()).toEqual(
        getExpectedKeys(englishTexts, language),
      );
    });

    test('has the English placeholders', () => {
      const mismatchedKeys = Object.keys(texts).filter(
        key =>
          getPlaceholders(key, texts[key]) !==
          getPlaceholders(
            key,
            englishTexts[getReferenceKey(key, englishTexts)],
          ),
      );

      expect(mismatchedKeys).toEqual([]);
    });

    test('has no empty text', () => {
      expect(Object.keys(texts).filter(key => !texts[key].trim())).toEqual([]);
    });
  });

  test.each(
    localeDirectories.filter(directory => !directory.startsWith('server')),
  )('the index in %s exports every catalogue', directory => {
    const index = require(path.join(PROJECT_ROOT, directory, language));

    expect(Object.keys(index).sort()).toEqual(
      listNamespaces(directory, language).sort(),
    );
  });
});
