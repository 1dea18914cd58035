import type { CatalogueLoaders } from '@damla/common/translations';
import type * as panelNamespaces from './locales/en';

export const namespaceLoaders: CatalogueLoaders = {
  ar: () => import('./locales/ar'),
  en: () => import('./locales/en'),
  tr: () => import('./locales/tr'),
};

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof panelNamespaces;
  }
}
