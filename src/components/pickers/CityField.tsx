import MapPin from 'lucide-react-native/icons/map-pin';
import { type Ref, useImperativeHandle, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { CityResponse } from '../../api/generated';
import { SelectField } from '../SelectField';
import { CityPickerSheet } from './CityPickerSheet';

interface CityFieldProps {
  value: CityResponse | null;
  onChange: (city: CityResponse) => void;
  hint?: string;
  error?: string;
  /** A form focuses its first invalid field, which here opens the picker. */
  ref?: Ref<{ focus(): void }>;
}

export function CityField({
  value,
  onChange,
  hint,
  error,
  ref,
}: CityFieldProps) {
  const { t } = useTranslation('pickers');
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const openPicker = () => setIsPickerOpen(true);
  useImperativeHandle(ref, () => ({ focus: openPicker }));

  return (
    <>
      <SelectField
        label={t('city.label')}
        placeholder={t('city.title')}
        icon={MapPin}
        value={value?.name}
        hint={hint}
        error={error}
        onPress={openPicker}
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
