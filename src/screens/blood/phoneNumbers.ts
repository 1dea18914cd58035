import {
  isSupportedCountry,
  parsePhoneNumberFromString,
} from 'libphonenumber-js';

/** Return `text` in E.164, or null. Without an international prefix it is a number of `countryCode`. */
export function parsePhone(text: string, countryCode = ''): string | null {
  const phone = parsePhoneNumberFromString(
    text,
    isSupportedCountry(countryCode) ? countryCode : undefined,
  );
  // E.164 has no extension, and dropping one would send donors to a switchboard.
  return phone?.isValid() && !phone.ext ? phone.number : null;
}

/** `+90 501 234 56 78` */
export function formatPhone(e164Phone: string): string {
  return (
    parsePhoneNumberFromString(e164Phone)?.formatInternational() ?? e164Phone
  );
}
