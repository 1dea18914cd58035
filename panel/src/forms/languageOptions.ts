import { LANGUAGE_CODES, LANGUAGES } from '@damla/common/languages';

export const LANGUAGE_OPTIONS = LANGUAGE_CODES.map(value => ({
  value,
  label: LANGUAGES[value].nativeName,
}));
