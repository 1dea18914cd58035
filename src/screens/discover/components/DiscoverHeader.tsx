import { isolateText } from '@damla/common/bidi';
import { getGivenName } from '@damla/common/personNames';
import { useLanguage } from '@damla/common/useLanguage';
import MapPin from 'lucide-react-native/icons/map-pin';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCurrentUser } from '../../../auth/useCurrentUser';
import { IconButton } from '../../../components/IconButton';
import { InboxButton } from '../../../components/notifications/InboxButton';
import { CityPickerSheet } from '../../../components/pickers/CityPickerSheet';
import { SearchField } from '../../../components/SearchField';
import { TabHeader } from '../../../components/TabHeader';
import type { ListingFilterProps } from '../hooks/useListingFilters';
import { FilterSheet } from './FilterSheet';

export function DiscoverHeader({ filters, onChange }: ListingFilterProps) {
  const { t } = useTranslation('discover');
  const givenName = getGivenName(useCurrentUser().displayName, useLanguage());
  const [openSheet, setOpenSheet] = useState<'city' | 'filters'>();
  const cityName = filters.city?.name ?? '';
  const closeSheet = () => setOpenSheet(undefined);

  return (
    <>
      <TabHeader
        title={t('feed.greeting', { name: isolateText(givenName) })}
        eyebrow={{
          icon: MapPin,
          label: cityName,
          'aria-label': t('feed.changeCity', { city: cityName }),
          onPress: () => setOpenSheet('city'),
        }}
        actions={<InboxButton />}
      >
        <SearchField
          variant="raised"
          placeholder={t('feed.search')}
          onSearch={searchText => onChange({ searchText })}
          trailing={
            <IconButton
              icon={SlidersHorizontal}
              color="brand"
              label={t('filters.title')}
              onPress={() => setOpenSheet('filters')}
            />
          }
        />
      </TabHeader>
      <CityPickerSheet
        isOpen={openSheet === 'city'}
        selectedCityId={filters.city?.id}
        onSelect={city => onChange({ city })}
        onClose={closeSheet}
      />
      <FilterSheet
        isOpen={openSheet === 'filters'}
        filters={filters}
        onChange={onChange}
        onClose={closeSheet}
      />
    </>
  );
}
