import { useTranslation } from 'react-i18next';
import type { z } from 'zod';

/** Used instead of an input's `maxLength`, which silently truncates pasted text. */
export function useLengthError(
  text: string,
  { maxLength }: z.ZodString,
): string | undefined {
  const { t } = useTranslation('components');
  return maxLength !== null && text.length > maxLength
    ? t('validation.maxLength', { limit: maxLength })
    : undefined;
}
