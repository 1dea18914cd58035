import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { toApiError } from './ApiError';

// A newer server may send a code or reason that this release cannot translate, hence the defaults.

/** Return a function that translates the error of a query or mutation. */
export function useErrorMessage(): (error: unknown) => string {
  const { t } = useTranslation('common');
  return useCallback(
    error =>
      t(`errors.${toApiError(error).code}`, {
        defaultValue: t('errors.unknown'),
      }),
    [t],
  );
}

/** Return a function that translates a value of `ApiError.fields`. */
export function useFieldErrorMessage(): (reason: string) => string {
  const { t } = useTranslation('common');
  return useCallback(
    reason =>
      t(`fieldErrors.${reason}`, { defaultValue: t('fieldErrors.invalid') }),
    [t],
  );
}
