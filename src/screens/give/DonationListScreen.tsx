import { usePaginatedQuery } from '@damla/common/api/usePaginatedQuery';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { DonationResponse, DonationStage } from '../../api/generated';
import {
  getGivingSummaryOptions,
  listDonationsInfiniteOptions,
} from '../../api/generated/@tanstack/react-query.gen';
import { EmptyState } from '../../components/EmptyState';
import { FilterChips } from '../../components/FilterChips';
import { PaginatedList } from '../../components/PaginatedList';
import { ScreenLayout } from '../../components/ScreenLayout';
import type { ScreenProps } from '../../routes';
import { DonationCard } from './components/DonationCard';
import { DonationTotalsCard } from './components/DonationTotalsCard';
import { ShoppingIllustration } from './components/ShoppingIllustration';

// Visits without a purchase would crowd the list, so only their own filter shows them.
const DEFAULT_STAGES: DonationStage[] = [
  'pending',
  'confirmed',
  'paid_out',
  'rejected',
];
const ALL_STAGES: DonationStage[] = [...DEFAULT_STAGES, 'unreported'];

export function DonationListScreen({
  navigation,
}: ScreenProps<'DonationList'>) {
  const { t } = useTranslation(['give', 'common']);
  const [stage, setStage] = useState<DonationStage>();
  const summaryQuery = useQuery(getGivingSummaryOptions());
  const donationsQuery = usePaginatedQuery(
    listDonationsInfiniteOptions({
      query: { stage: stage ? [stage] : DEFAULT_STAGES },
    }),
  );
  const refetchWithTotals: typeof donationsQuery.refetch = options => {
    summaryQuery.refetch();
    return donationsQuery.refetch(options);
  };

  return (
    <ScreenLayout title={t('donations.title')}>
      <PaginatedList
        query={{ ...donationsQuery, refetch: refetchWithTotals }}
        header={summaryQuery.data?.totals.map(totals => (
          <DonationTotalsCard key={totals.currency} totals={totals} />
        ))}
        subheader={
          <FilterChips
            values={ALL_STAGES}
            selectedValue={stage}
            allLabel={t('donations.all')}
            getLabel={value => t(`common:donationStages.${value}`)}
            onChange={setStage}
          />
        }
        renderItem={renderDonationCard}
        emptyState={
          <EmptyState
            illustration={<ShoppingIllustration />}
            title={t('donations.emptyTitle')}
            message={t('donations.emptyMessage')}
            action={{
              label: t('compare.browseBrands'),
              onPress: () => navigation.navigate('BrandList'),
            }}
          />
        }
      />
    </ScreenLayout>
  );
}

function renderDonationCard(donation: DonationResponse) {
  return <DonationCard donation={donation} />;
}
