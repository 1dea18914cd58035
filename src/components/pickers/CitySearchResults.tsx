import { useLanguage } from '@damla/common/useLanguage';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import type { CityResponse } from '../../api/generated';
import { listCitiesOptions } from '../../api/generated/@tanstack/react-query.gen';
import { useServices } from '../../services';
import { EmptyState } from '../EmptyState';
import { SearchIllustration } from '../illustrations/SearchIllustration';
import { OptionCard } from '../OptionCard';
import { QueryContent } from '../QueryContent';
import { Skeleton } from '../Skeleton';
import { ThemedText } from '../ThemedText';
import { RadioGroup } from './RadioGroup';
import { cornerRadii } from '../../theme/cornerRadii';

const SKELETON_ROW_COUNT = 6;
const SKELETON_ROW_HEIGHT = 62;

interface CitySearchResultsProps {
  searchText: string;
  selectedCityId?: string;
  onSelect: (city: CityResponse) => void;
}

export function CitySearchResults({
  searchText,
  selectedCityId,
  onSelect,
}: CitySearchResultsProps) {
  const { t } = useTranslation('pickers');
  const locale = useLanguage();
  const countryCode = useServices().localization.getCountryCode();
  const citiesQuery = useQuery({
    ...listCitiesOptions({ query: { q: searchText, countryCode, locale } }),
    placeholderData: keepPreviousData,
    meta: { isPersisted: false },
  });
  const skeleton = Array.from({ length: SKELETON_ROW_COUNT }, (_, index) => (
    <Skeleton
      key={index}
      height={SKELETON_ROW_HEIGHT}
      radius={cornerRadii.lg}
    />
  ));

  return (
    <QueryContent query={citiesQuery} skeleton={skeleton}>
      {({ items: cities }) =>
        cities.length === 0 ? (
          <EmptyState
            illustration={<SearchIllustration />}
            title={t('city.emptyTitle')}
            message={t('city.emptyDescription')}
          />
        ) : (
          <>
            <RadioGroup label={t('city.label')}>
              {cities.map(city => (
                <OptionCard
                  key={city.id}
                  title={city.name}
                  subtitle={city.countryName}
                  isSelected={city.id === selectedCityId}
                  onPress={() => onSelect(city)}
                />
              ))}
            </RadioGroup>
            <ThemedText variant="caption" color="caption" isCentered>
              {t('city.credit')}
            </ThemedText>
          </>
        )
      }
    </QueryContent>
  );
}
