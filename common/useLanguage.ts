import { findBestLanguage, type Language } from './languages';
import { useTranslation } from 'react-i18next';

/** Return the language that the interface is displayed in. */
export function useLanguage(): Language {
  const { i18n } = useTranslation();
  return findBestLanguage([i18n.language]);
}
