import { toAsciiDigits } from '@damla/common/numbers';
import type { TFunction } from 'i18next';
import { z } from 'zod';

/** Null for blank `text`, and NaN unless it is a number with at most two decimals: `1,000` is ambiguous. */
export function parseNumberText(text: string): number | null {
  const asciiText = toAsciiDigits(text).trim().replace(',', '.');
  if (asciiText === '') {
    return null;
  }
  return /^-?\d+(\.\d{1,2})?$/.test(asciiText) ? Number(asciiText) : NaN;
}

/** Validate a text field's value as a number, with `numberSchema`. */
export function createNumberTextSchema<Schema extends z.ZodType>(
  numberSchema: Schema,
) {
  return z
    .string()
    .transform((text): unknown => parseNumberText(text))
    .pipe(numberSchema);
}

/** Turn `9`, `930` or `9.30` into `HH:mm`. Other `text` is returned unchanged. */
export function normalizeTimeText(text: string): string {
  const match = /^(\d{1,2})(?:[:.]?(\d{2}))?$/.exec(toAsciiDigits(text).trim());
  return match ? `${match[1].padStart(2, '0')}:${match[2] ?? '00'}` : text;
}

export const timeTextSchema = z
  .string()
  .transform(normalizeTimeText)
  .pipe(z.iso.time({ precision: z.TimePrecision.Minute }));

/** Translate a zod issue whose schema sets no message of its own. */
export function describeIssue(
  issue: z.core.$ZodRawIssue,
  t: TFunction<['components', 'common']>,
): string {
  if ((issue.input ?? '') === '') {
    return t('common:fieldErrors.required');
  }
  if (issue.code === 'too_big') {
    return t(
      issue.origin === 'string' ? 'validation.maxLength' : 'validation.maximum',
      { limit: issue.maximum },
    );
  }
  if (issue.code === 'too_small') {
    return issue.origin === 'string'
      ? t('common:fieldErrors.too_short')
      : t(issue.inclusive ? 'validation.minimum' : 'validation.greaterThan', {
          limit: issue.minimum,
        });
  }
  if (issue.code === 'invalid_type' && typeof issue.input === 'number') {
    return t(
      issue.expected === 'int' ? 'validation.integer' : 'validation.number',
    );
  }
  if (
    issue.code === 'invalid_format' &&
    (issue.format === 'email' || issue.format === 'time')
  ) {
    return t(issue.format === 'email' ? 'validation.email' : 'validation.time');
  }
  return t('common:fieldErrors.invalid');
}
