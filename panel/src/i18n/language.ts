import {
  findBestLanguage,
  LANGUAGES,
  type Language,
} from '@damla/common/languages';
import { activateLanguage } from '@damla/common/translations';
import type { i18n as I18n } from 'i18next';
import { preloadFonts } from '../theme/fonts';
import { namespaceLoaders } from './namespaces';

const STORAGE_KEY = 'damla.language';

export async function applyLanguage(
  i18n: I18n,
  language: Language,
): Promise<void> {
  const { direction, fontFamily } = LANGUAGES[language];
  preloadFonts(fontFamily);
  await activateLanguage(i18n, language, namespaceLoaders);
  const root = document.documentElement;
  root.lang = language;
  root.dir = direction;
  root.style.setProperty('--damla-font-family', fontFamily);
}

/** Return the language last chosen in this browser, or else the browser's own. */
export function getPreferredLanguage(): Language {
  const storedLanguage = localStorage.getItem(STORAGE_KEY);
  return findBestLanguage(
    storedLanguage ? [storedLanguage] : navigator.languages,
  );
}

export async function selectLanguage(
  i18n: I18n,
  language: Language,
): Promise<void> {
  await applyLanguage(i18n, language);
  localStorage.setItem(STORAGE_KEY, language);
}
