import { normalizeSearchText } from '../searchText';

const TICKET_CODE_PATTERN = /^[0-9A-HJKMNP-TV-Z]{12}$/;

/** Ignore case and separators, and read O as 0, and I and L as 1, as Crockford's Base32 does. */
export function normalizeTicketCode(text: string): string {
  return normalizeSearchText(text)
    .replace(/ /g, '')
    .replace(/o/g, '0')
    .replace(/[il]/g, '1')
    .toUpperCase();
}

/** Return the ticket code in scanned or typed `text`, or null if it cannot be one. */
export function parseTicketCode(text: string): string | null {
  const code = normalizeTicketCode(text);
  return TICKET_CODE_PATTERN.test(code) ? code : null;
}
