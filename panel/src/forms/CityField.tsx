import { useErrorMessage } from '@damla/common/api/useErrorMessage';
import { useLanguage } from '@damla/common/useLanguage';
import { Combobox, Text, TextInput, useCombobox } from '@mantine/core';
import { useDebouncedValue } from '@mantine/hooks';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { MapPin } from 'lucide-react';
import { useEffect, useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { listCitiesOptions } from '../api/generated/@tanstack/react-query.gen';
import { type SelectedCity, selectedCitySchema } from './citySchema';
import { type FieldBinding, useFieldProps } from './useFieldProps';

const SEARCH_DEBOUNCE_MS = 200;
const RESULT_COUNT = 6;

export function CityField<Values extends FieldValues, Output>({
  control,
  name,
}: FieldBinding<Values, Output>) {
  const { t } = useTranslation('components');
  const getErrorMessage = useErrorMessage();
  const locale = useLanguage();
  const { value, onChange, ref, error } = useFieldProps(control, name);
  const selectedCity: SelectedCity | null = value;
  // Null while the input displays the selected city.
  const [searchText, setSearchText] = useState<string | null>(null);
  const [q] = useDebouncedValue(searchText ?? '', SEARCH_DEBOUNCE_MS);
  const combobox = useCombobox({ onDropdownClose: () => setSearchText(null) });
  const citiesQuery = useQuery({
    ...listCitiesOptions({ query: { q, locale, limit: RESULT_COUNT } }),
    enabled: combobox.dropdownOpened,
    placeholderData: keepPreviousData,
  });
  const cities = citiesQuery.data?.items ?? [];
  const emptyMessage = citiesQuery.isError
    ? getErrorMessage(citiesQuery.error)
    : t(citiesQuery.isPending ? 'loading' : 'city.empty');

  // Enter then picks the best match, instead of submitting the form.
  const { selectFirstOption } = combobox;
  useEffect(() => {
    if (q) {
      selectFirstOption();
    }
  }, [q, citiesQuery.data, selectFirstOption]);

  function selectCity(cityId: string): void {
    onChange(selectedCitySchema.parse(cities.find(city => city.id === cityId)));
    combobox.closeDropdown();
  }

  return (
    <Combobox store={combobox} shadow="md" onOptionSubmit={selectCity}>
      <Combobox.Target withExpandedAttribute>
        <TextInput
          ref={ref}
          role="combobox"
          label={t('city.label')}
          placeholder={t('city.placeholder')}
          leftSection={<MapPin />}
          error={error}
          value={searchText ?? selectedCity?.name ?? ''}
          onChange={event => {
            setSearchText(event.currentTarget.value);
            combobox.openDropdown();
          }}
          onClick={() => combobox.openDropdown()}
          onBlur={() => combobox.closeDropdown()}
        />
      </Combobox.Target>
      <Combobox.Dropdown>
        <Combobox.Options aria-label={t('city.label')}>
          {cities.map(city => (
            <Combobox.Option key={city.id} value={city.id} py={10}>
              <bdi>{city.name}</bdi> · {city.countryName}
            </Combobox.Option>
          ))}
          {cities.length === 0 && (
            <Combobox.Empty>{emptyMessage}</Combobox.Empty>
          )}
        </Combobox.Options>
        <Combobox.Footer>
          <Text size="xs" c="dimmed">
            {t('city.credit')}
          </Text>
        </Combobox.Footer>
      </Combobox.Dropdown>
    </Combobox>
  );
}
