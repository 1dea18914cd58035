import { createInstance } from 'i18next';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { ROOT_DIRECTORY } from './environment';

/** Takes a `namespace:key`, so that one test runs in every language. */
export type Translate = (
  key: string,
  values?: Record<string, unknown>,
) => string;

function readCatalogues(
  localesDirectory: string,
  language: string,
): [string, object][] {
  const directory = path.join(ROOT_DIRECTORY, localesDirectory, language);
  return readdirSync(directory)
    .filter(fileName => fileName.endsWith('.json'))
    .map(fileName => [
      path.basename(fileName, '.json'),
      JSON.parse(readFileSync(path.join(directory, fileName), 'utf8')),
    ]);
}

/** Load the `common` namespace and every namespace in `localesDirectory`. */
export async function loadTranslations(
  localesDirectory: string,
  language: string,
): Promise<Translate> {
  const i18n = createInstance();
  await i18n.init({
    lng: language,
    resources: {},
    interpolation: { escapeValue: false },
  });
  for (const [, catalogue] of readCatalogues('common/locales', language)) {
    i18n.addResourceBundle(language, 'common', catalogue, true);
  }
  for (const [namespace, catalogue] of readCatalogues(
    localesDirectory,
    language,
  )) {
    i18n.addResourceBundle(language, namespace, catalogue);
  }
  return i18n.t as unknown as Translate;
}
