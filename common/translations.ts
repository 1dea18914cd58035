// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';
import { createInstance, type i18n as I18n } from 'i18next';
import moment from 'moment';
import type { Language } from './languages';
import type * as englishCatalogues from './locales/en';
import { formatLocalNumber } from './numbers';

/** Dynamic imports of each `locales/<language>/index.ts`, so that only the active one is evaluated. */
export type CatalogueLoaders = Record<Language, () => Promise<object>>;

type UnionToIntersection<Union> = (
  Union extends unknown ? (member: Union) => void : never
) extends (member: infer Intersection) => void
  ? Intersection
  : never;

type DomainCatalogues = typeof englishCatalogues;

/** The `common` namespace: the deep merge of every domain's catalogue. */
type CommonCatalogue = UnionToIntersection<
  DomainCatalogues[keyof DomainCatalogues]
>;

declare module 'i18next' {
  interface ResourceNamespaceMap {
    common: CommonCatalogue;
  }
}

const domainLoaders: CatalogueLoaders = {
  ar: () => import('./locales/ar'),
  az: () => import('./locales/az'),
  de: () => import('./locales/de'),
  en: () => import('./locales/en'),
  es: () => import('./locales/es'),
  fa: () => import('./locales/fa'),
  fr: () => import('./locales/fr'),
  ha: () => import('./locales/ha'),
  hu: () => import('./locales/hu'),
  ru: () => import('./locales/ru'),
  tr: () => import('./locales/tr'),
};

/** The key prefixes of the API enums that a newer server can extend. */
const EXTENSIBLE_ENUM_PREFIXES = [
  'brandCategories.',
  'categories.',
  'organisationTypes.',
  'recap.activityTypes.',
  'skills.',
  'weather.conditions.',
];

function isExtensibleEnumKey(key: string): boolean {
  return EXTENSIBLE_ENUM_PREFIXES.some(prefix => key.startsWith(prefix));
}

/** Create an i18next instance without catalogues; `activateLanguage` loads them. */
export async function createI18n(): Promise<I18n> {
  const i18n = createInstance();
  await i18n.init({
    resources: {},
    defaultNS: 'common',
    fallbackLng: false,
    parseMissingKeyHandler: (key, defaultValue) =>
      isExtensibleEnumKey(key) ? i18n.t('unknownValue') : (defaultValue ?? key),
    // React escapes what it renders.
    interpolation: { escapeValue: false },
  });
  i18n.services.formatter?.add('number', (value, language = i18n.language) =>
    formatLocalNumber(value, language),
  );
  return i18n;
}

/** Load the `common` namespace and the client's own namespaces, then switch to `language`. */
export async function activateLanguage(
  i18n: I18n,
  language: Language,
  namespaceLoaders: CatalogueLoaders,
): Promise<void> {
  const [domains, namespaces] = await Promise.all([
    domainLoaders[language](),
    namespaceLoaders[language](),
  ]);
  // Importing a moment locale makes it the global default, which would localise ISO output.
  moment.locale('en');

  for (const catalogue of Object.values(domains)) {
    i18n.addResourceBundle(language, 'common', catalogue, true);
  }
  for (const [namespace, catalogue] of Object.entries(namespaces)) {
    i18n.addResourceBundle(language, namespace, catalogue);
  }
  await i18n.changeLanguage(language);
}
