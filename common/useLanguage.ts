import { findBestLanguage, type TranslatedLanguage } from './languages';
import { useTranslation } from 'react-i18next';

/** Return the language that the interface is displayed in. */
export function useLanguage(): TranslatedLanguage {
  const { i18n } = useTranslation();
  return findBestLanguage([i18n.language]);
}
