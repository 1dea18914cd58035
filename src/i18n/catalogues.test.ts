import { readdirSync } from 'node:fs';
import path from 'node:path';
import { LANGUAGE_CODES } from '@damla/common/languages';

const PROJECT_ROOT = path.resolve(__dirname, '../..');
const CLIENT_DIRECTORIES = [
  'common/locales',
  'src/i18n/locales',
  'panel/src/i18n/locales',
];
const LOCALE_DIRECTORIES = [...CLIENT_DIRECTORIES, 'server/damla/locales'];
const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;
const PLACEHOLDER_OR_TAG = /\{\{\w+|<\/?\w+>/g;
const SAMPLE_COUNTS = Array.from({ length: 102 }, (_, count) => count);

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

/**
 * A plural form that only one count selects may spell it out, as "ساعتان"
 * does. Russian `one` may not, since 21 selects it too.
 */
function isCountOptional(key, language) {
  const form = key.match(PLURAL_SUFFIX)?.[1];
  if (!form) {
    return false;
  }
  const rules = new Intl.PluralRules(language);
  return (
    SAMPLE_COUNTS.filter(count => rules.select(count) === form).length === 1
  );
}

function getPlaceholders(key, language, text = '') {
  const placeholders = new Set(text.match(PLACEHOLDER_OR_TAG));
  if (isCountOptional(key, language)) {
    placeholders.delete('{{count');
  }
  return [...placeholders].sort().join();
}

describe.each(LANGUAGE_CODES)('%s', language => {
  describe.each(LOCALE_DIRECTORIES)('in %s', directory => {
    const englishTexts = readTexts(directory, 'en');
    const texts = readTexts(directory, language);

    test('has the English keys, each with the plural forms of the language', () => {
      expect(Object.keys(texts).sort()).toEqual(
        getExpectedKeys(englishTexts, language),
      );
    });

    test('has the English placeholders and tags', () => {
      const mismatchedKeys = Object.keys(texts).filter(
        key =>
          getPlaceholders(key, language, texts[key]) !==
          getPlaceholders(
            key,
            language,
            englishTexts[getReferenceKey(key, englishTexts)],
          ),
      );

      expect(mismatchedKeys).toEqual([]);
    });

    test('has no empty text', () => {
      expect(Object.keys(texts).filter(key => !texts[key].trim())).toEqual([]);
    });
  });

  test.each(CLIENT_DIRECTORIES)(
    'the index in %s exports every catalogue',
    directory => {
      const index = require(path.join(PROJECT_ROOT, directory, language));

      expect(Object.keys(index).sort()).toEqual(
        listNamespaces(directory, language).sort(),
      );
    },
  );
});
