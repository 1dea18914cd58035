import { toAsciiDigits } from './numbers';

// Letters that Unicode does not decompose, as in the server's damla/core/search.py.
const LETTER_EQUIVALENTS: Record<string, string> = {
  ı: 'i',
  ə: 'e',
  ɓ: 'b',
  ɗ: 'd',
  đ: 'd',
  ƙ: 'k',
  ł: 'l',
  ø: 'o',
  ƴ: 'y',
  æ: 'ae',
  œ: 'oe',
  ß: 'ss',
  '\u064a': '\u06cc',
  '\u0649': '\u06cc',
  '\u0643': '\u06a9',
  '\u0629': '\u0647',
  '\u0640': '',
};

/** Reduce `text` to lower-case words without accents, for lists that are searched offline. */
export function normalizeSearchText(text: string): string {
  return toAsciiDigits(text.normalize('NFKD').toLowerCase())
    .replace(/\p{M}/gu, '')
    .replace(/[^ -~]/g, letter => LETTER_EQUIVALENTS[letter] ?? letter)
    .replace(/[^\p{L}\p{N}]+/gu, ' ')
    .trim();
}
