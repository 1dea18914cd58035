export type TextDirection = 'ltr' | 'rtl';

/** Poppins lacks Cyrillic, Arabic script and Hausa's hooked letters. */
type Typeface = 'Poppins' | 'Montserrat' | 'Vazirmatn';

interface LanguageDefinition {
  nativeName: string;
  direction: TextDirection;
  fontFamily: Typeface;
}

export const LANGUAGES = {
  tr: { nativeName: 'Türkçe', direction: 'ltr', fontFamily: 'Poppins' },
  en: { nativeName: 'English', direction: 'ltr', fontFamily: 'Poppins' },
  de: { nativeName: 'Deutsch', direction: 'ltr', fontFamily: 'Poppins' },
  fr: { nativeName: 'Français', direction: 'ltr', fontFamily: 'Poppins' },
  es: { nativeName: 'Español', direction: 'ltr', fontFamily: 'Poppins' },
  ar: { nativeName: 'العربية', direction: 'rtl', fontFamily: 'Vazirmatn' },
  fa: { nativeName: 'فارسی', direction: 'rtl', fontFamily: 'Vazirmatn' },
  ru: { nativeName: 'Русский', direction: 'ltr', fontFamily: 'Montserrat' },
  hu: { nativeName: 'Magyar', direction: 'ltr', fontFamily: 'Poppins' },
  az: { nativeName: 'Azərbaycanca', direction: 'ltr', fontFamily: 'Poppins' },
  ha: { nativeName: 'Hausa', direction: 'ltr', fontFamily: 'Montserrat' },
} satisfies Record<string, LanguageDefinition>;

export type Language = keyof typeof LANGUAGES;

/** In the order that pickers list them. */
export const LANGUAGE_CODES = Object.keys(LANGUAGES) as Language[];

const DEFAULT_LANGUAGE: Language = 'en';

function isLanguage(code: string): code is Language {
  return LANGUAGE_CODES.some(language => language === code);
}

/** Return the first supported language among BCP 47 `languageTags`, or English. */
export function findBestLanguage(languageTags: readonly string[]): Language {
  const codes = languageTags.map(tag => tag.split('-')[0].toLowerCase());
  return codes.find(isLanguage) ?? DEFAULT_LANGUAGE;
}
