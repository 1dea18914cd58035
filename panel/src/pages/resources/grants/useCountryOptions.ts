import { useLanguage } from '@damla/common/useLanguage';
import { getCountries } from 'libphonenumber-js';
import { useMemo } from 'react';

export function useCountryOptions(): { value: string; label: string }[] {
  const language = useLanguage();
  return useMemo(() => {
    // Intl names a region code, but cannot list the codes.
    const names = new Intl.DisplayNames(language, { type: 'region' });
    return getCountries()
      .map(value => ({ value, label: names.of(value) ?? value }))
      .sort((first, second) =>
        first.label.localeCompare(second.label, language),
      );
  }, [language]);
}
