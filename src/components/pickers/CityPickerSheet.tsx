import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { CityResponse } from '../../api/generated';
import { BottomSheet } from '../BottomSheet';
import { SearchField } from '../SearchField';
import { CitySearchResults } from './CitySearchResults';

interface CityPickerSheetProps {
  isOpen: boolean;
  selectedCityId?: string;
  onSelect: (city: CityResponse) => void;
  /** Also called after `onSelect`. */
  onClose: () => void;
}

export function CityPickerSheet({
  isOpen,
  selectedCityId,
  onSelect,
  onClose,
}: CityPickerSheetProps) {
  const { t } = useTranslation('pickers');
  const [searchText, setSearchText] = useState('');

  function closeSheet() {
    setSearchText('');
    onClose();
  }

  function selectCity(city: CityResponse) {
    onSelect(city);
    closeSheet();
  }

  return (
    <BottomSheet
      isTall
      isOpen={isOpen}
      onClose={closeSheet}
      title={t('city.title')}
      header={
        <SearchField placeholder={t('city.search')} onSearch={setSearchText} />
      }
    >
      <CitySearchResults
        searchText={searchText}
        selectedCityId={selectedCityId}
        onSelect={selectCity}
      />
    </BottomSheet>
  );
}
