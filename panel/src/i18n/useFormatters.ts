import { createFormatters, type Formatters } from '@damla/common/formatters';
import { useLanguage } from '@damla/common/useLanguage';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

const browserTimeZone = new Intl.DateTimeFormat().resolvedOptions().timeZone;

export function useFormatters(): Formatters {
  const { t } = useTranslation('common');
  const language = useLanguage();
  return useMemo(
    () => createFormatters(t, language, browserTimeZone),
    [t, language],
  );
}
