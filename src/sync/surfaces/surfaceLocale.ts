import { findBestLanguage, LANGUAGES } from '@damla/common/languages';
import type { i18n as I18n } from 'i18next';
import { createAppFormatters } from '../../i18n/createAppFormatters';
import type { Services } from '../../services';

export type SurfaceLocale = ReturnType<typeof getSurfaceLocale>;

/** System surfaces follow the app's language, which can differ from the device's. */
export function getSurfaceLocale(i18n: I18n, services: Services) {
  const language = findBestLanguage([i18n.language]);
  return {
    t: i18n.getFixedT(null, 'surfaces'),
    formatters: createAppFormatters(i18n, services),
    language,
    direction: LANGUAGES[language].direction,
  };
}
