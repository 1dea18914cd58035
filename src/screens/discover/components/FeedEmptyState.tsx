import { isolateText } from '@damla/common/bidi';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components/EmptyState';
import { SavedIllustration } from '../../../components/illustrations/SavedIllustration';
import { SearchIllustration } from '../../../components/illustrations/SearchIllustration';
import { CityPickerSheet } from '../../../components/pickers/CityPickerSheet';
import type { ListingFilterProps } from '../hooks/useListingFilters';

export function FeedEmptyState({ filters, onChange }: ListingFilterProps) {
  const { t } = useTranslation('discover');
  const [isCityPickerOpen, setIsCityPickerOpen] = useState(false);
  const { city, searchText, skills, categories } = filters;
  const title = searchText
    ? t('empty.searchTitle', { query: isolateText(searchText) })
    : t('empty.title');

  if (skills.length > 0 || categories.length > 0 || filters.isWeekendOnly) {
    return (
      <EmptyState
        illustration={<SearchIllustration />}
        title={title}
        message={t('empty.filtersMessage')}
        action={{
          label: t('filters.clear'),
          onPress: () =>
            onChange({ skills: [], categories: [], isWeekendOnly: false }),
        }}
      />
    );
  }
  if (filters.isSavedOnly) {
    return (
      <EmptyState
        illustration={<SavedIllustration />}
        title={title}
        message={t('empty.savedMessage')}
        action={{
          label: t('empty.browse'),
          onPress: () => onChange({ isSavedOnly: false }),
        }}
      />
    );
  }
  return (
    <>
      <EmptyState
        illustration={<SearchIllustration />}
        title={title}
        message={t(searchText ? 'empty.searchMessage' : 'empty.cityMessage', {
          city: isolateText(city?.name ?? ''),
        })}
        action={{
          label: t('empty.changeCity'),
          onPress: () => setIsCityPickerOpen(true),
        }}
      />
      <CityPickerSheet
        isOpen={isCityPickerOpen}
        selectedCityId={city?.id}
        onSelect={selectedCity => onChange({ city: selectedCity })}
        onClose={() => setIsCityPickerOpen(false)}
      />
    </>
  );
}
