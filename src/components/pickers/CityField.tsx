import MapPin from 'lucide-react-native/icons/map-pin';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { CityResponse } from '../../api/generated';
import { SelectField } from '../SelectField';
import { CityPickerSheet } from './CityPickerSheet';

interface CityFieldProps {
  value: CityResponse | null;
  onChange: (city: CityResponse) => void;
  hint?: string;
  error?: string;
}

export function CityField({ value, onChange, hint, error }: CityFieldProps) {
  const { t } = useTranslation('pickers');
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  return (
    <>
      <SelectField
        label={t('city.label')}
        placeholder={t('city.title')}
        icon={MapPin}
        value={value?.name}
        hint={hint}
        error={error}
        onPress={() => setIsPickerOpen(true)}
      />
      <CityPickerSheet
        isOpen={isPickerOpen}
        selectedCityId={value?.id}
        onSelect={onChange}
        onClose={() => setIsPickerOpen(false)}
      />
    </>
  );
}
