import { createFormatters, type Formatters } from '@damla/common/formatters';
import { useLanguage } from '@damla/common/useLanguage';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../services';

export function useFormatters(): Formatters {
  const { t } = useTranslation('common');
  const language = useLanguage();
  const deviceTimeZone = useServices().localization.getTimeZone();

  return useMemo(
    () => createFormatters(t, language, deviceTimeZone),
    [t, language, deviceTimeZone],
  );
}
