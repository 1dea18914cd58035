import type { Tone } from './palette';
import { computeChecksum } from './checksum';
import { LETTERS_BY_DIRECTION } from './textDirection';

const MONOGRAM_TONES: Tone[] = ['brand', 'success', 'warning', 'danger'];
const ZERO_WIDTH_NON_JOINER = '\u200C';

/** Returns the first letter or digit of the first two words of `name`. */
export function getInitials(name: string): string {
  const initials = name
    .split(/\s+/)
    .flatMap(word => word.match(/[\p{L}\p{N}]/u) ?? [])
    .slice(0, 2);
  // Joined Arabic letters would read as a word.
  const separator = LETTERS_BY_DIRECTION.rtl.test(name)
    ? ZERO_WIDTH_NON_JOINER
    : '';
  return initials.join(separator).toUpperCase();
}

export function getToneForName(name: string): Tone {
  return MONOGRAM_TONES[computeChecksum(name) % MONOGRAM_TONES.length];
}
