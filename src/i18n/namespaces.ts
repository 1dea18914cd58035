import type { CatalogueLoaders } from '@damla/common/translations';
import type * as englishNamespaces from './locales/en';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof englishNamespaces;
  }
}

/** To add a namespace, export its JSON file from each `locales/<language>/index.ts`. */
export const namespaceLoaders: CatalogueLoaders = {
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
