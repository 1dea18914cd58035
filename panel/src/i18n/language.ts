import {
  findBestLanguage,
  LANGUAGES,
  type Language,
} from '@damla/common/languages';
import { activateLanguage } from '@damla/common/translations';
import type { i18n as I18n } from 'i18next';
import { namespaceLoaders } from './namespaces';

const STORAGE_KEY = 'damla.language';

async function applyLanguage(i18n: I18n, language: Language): Promise<void> {
  await activateLanguage(i18n, language, namespaceLoaders);
  const { direction, fontFamily } = LANGUAGES[language];
  const root = document.documentElement;
  root.lang = language;
  root.dir = direction;
  root.style.setProperty('--damla-font-family', fontFamily);
}

/** Apply the language last chosen in this browser, or else the browser's own. */
export function restoreLanguage(i18n: I18n): Promise<void> {
  const storedLanguage = localStorage.getItem(STORAGE_KEY);
  return applyLanguage(
    i18n,
    findBestLanguage(storedLanguage ? [storedLanguage] : navigator.languages),
  );
}

export function selectLanguage(i18n: I18n, language: Language): Promise<void> {
  localStorage.setItem(STORAGE_KEY, language);
  return applyLanguage(i18n, language);
}
