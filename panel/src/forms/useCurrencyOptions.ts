import { useLanguage } from '@damla/common/useLanguage';
import { useMemo } from 'react';

export function useCurrencyOptions(): { value: string; label: string }[] {
  const language = useLanguage();
  return useMemo(() => {
    const names = new Intl.DisplayNames(language, {
      type: 'currency',
      fallback: 'none',
    });
    return Intl.supportedValuesOf('currency').map(value => ({
      value,
      label: [value, names.of(value)].filter(Boolean).join(' · '),
    }));
  }, [language]);
}
