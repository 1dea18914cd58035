const ARABIC_SCRIPT_DIGITS = /[\u0660-\u0669\u06f0-\u06f9]/g;
const ARABIC_DECIMAL_SEPARATOR = /\u066b/g;
const ARABIC_THOUSANDS_SEPARATOR = /\u066c/g;

/** Replace Arabic and Persian digits and numeric separators with ASCII ones. */
export function toAsciiDigits(text: string): string {
  return (
    text
      // Both digit ranges start at a multiple of 16.
      .replace(ARABIC_SCRIPT_DIGITS, digit => String(digit.charCodeAt(0) % 16))
      .replace(ARABIC_DECIMAL_SEPARATOR, '.')
      .replace(ARABIC_THOUSANDS_SEPARATOR, ',')
  );
}

// Constructing an Intl formatter is slow on Hermes, and a list row needs several.
const numberFormats = new Map<string, Intl.NumberFormat>();

/**
 * Format `value` with the separators of `language`. Digits are ASCII in every
 * language, so that quantities match the codes and phone numbers beside them.
 */
export function formatLocalNumber(
  value: number,
  language: string,
  options?: Intl.NumberFormatOptions,
): string {
  const cacheKey = JSON.stringify([language, options]);
  let format = numberFormats.get(cacheKey);
  if (!format) {
    // Chromium has no number formats for Azerbaijani. German has the same separators and order.
    format = new Intl.NumberFormat(
      language === 'az' ? 'de' : language,
      options,
    );
    numberFormats.set(cacheKey, format);
  }
  return toAsciiDigits(format.format(value));
}
