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
  en: () => import('./locales/en'),
  tr: () => import('./locales/tr'),
};
