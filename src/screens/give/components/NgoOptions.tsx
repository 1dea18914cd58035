import { usePaginatedQuery } from '@damla/common/api/usePaginatedQuery';
import { useTranslation } from 'react-i18next';
import type { OrganisationResponse } from '../../../api/generated';
import { listNgosInfiniteOptions } from '../../../api/generated/@tanstack/react-query.gen';
import { EmptyState } from '../../../components/EmptyState';
import { SearchIllustration } from '../../../components/illustrations/SearchIllustration';
import { Monogram } from '../../../components/Monogram';
import { OptionCard } from '../../../components/OptionCard';
import { RadioGroup } from '../../../components/pickers/RadioGroup';
import { QueryContent } from '../../../components/QueryContent';
import { ShowMoreLink } from '../../../components/ShowMoreLink';
import { SkeletonRow } from '../../../components/SkeletonRow';
import { useIsNarrowLayout } from '../../../theme/useIsNarrowLayout';

const MAX_DESCRIPTION_LENGTH = 120;

interface NgoOptionsProps {
  searchText: string;
  selectedNgoId: string | null;
  onSelect: (ngo: OrganisationResponse) => void;
}

export function NgoOptions({
  searchText,
  selectedNgoId,
  onSelect,
}: NgoOptionsProps) {
  const { t } = useTranslation('give');
  const isNarrow = useIsNarrowLayout();
  const ngosQuery = usePaginatedQuery({
    ...listNgosInfiniteOptions({ query: { q: searchText } }),
    meta: { isPersisted: false },
  });

  if (ngosQuery.isSuccess && ngosQuery.items.length === 0) {
    return (
      <EmptyState
        illustration={<SearchIllustration />}
        title={t('ngo.emptyTitle')}
        message={t('ngo.emptyMessage')}
      />
    );
  }

  return (
    <QueryContent query={ngosQuery} skeleton={<SkeletonRow />}>
      {() => (
        <>
          <RadioGroup label={t('ngo.pickerTitle')}>
            {ngosQuery.items.map(ngo => (
              <OptionCard
                key={ngo.id}
                leading={
                  !isNarrow && (
                    <Monogram name={ngo.name} imageUrl={ngo.logoUrl} />
                  )
                }
                title={ngo.name}
                subtitle={truncateDescription(ngo.description) || ngo.cityName}
                isSelected={ngo.id === selectedNgoId}
                onPress={() => onSelect(ngo)}
              />
            ))}
          </RadioGroup>
          <ShowMoreLink query={ngosQuery} />
        </>
      )}
    </QueryContent>
  );
}

function truncateDescription(description: string): string {
  const characters = Array.from(description);
  return characters.length > MAX_DESCRIPTION_LENGTH
    ? `${characters.slice(0, MAX_DESCRIPTION_LENGTH).join('').trimEnd()}…`
    : description;
}
