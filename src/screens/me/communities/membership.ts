import { toAsciiDigits } from '@damla/common/numbers';

export const JOIN_CODE_LENGTH = 8;

/** The tags of the responses that joining or leaving changes. */
export const MEMBERSHIP_TAGS = ['me', 'communities', 'impact'];

/** Extract the code from typed text or a pasted invitation link. */
export function parseJoinCode(text: string): string {
  const [, linkCode] = /\/share\/invite\/(\w+)/.exec(text) ?? [];
  return toAsciiDigits(linkCode ?? text)
    .toUpperCase()
    .replace(/[^0-9A-Z]/g, '');
}
