import { usePaginatedQuery } from '@damla/common/api/usePaginatedQuery';
import { HandCoins } from 'lucide-react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { listManagedDonationsInfiniteOptions } from '../../../api/generated/@tanstack/react-query.gen';
import { EmptyState } from '../../../components/EmptyState';
import { FilterChips } from '../../../components/FilterChips';
import { NoResultsState } from '../../../components/NoResultsState';
import { PaginatedTable } from '../../../components/PaginatedTable';
import { SearchField } from '../../../components/SearchField';
import { useUrlFilter } from '../../../components/useUrlFilter';
import { useOrganisationParameter } from '../../../session/useOrganisation';
import { useDonationColumns } from './useDonationColumns';

const FILTERS = ['all', 'confirmed', 'paid_out', 'rejected'] as const;

/** The same donations, as an NGO's `donations` or as a brand's `sales`. */
export function DonationTable({ pageKey }: { pageKey: 'donations' | 'sales' }) {
  const { t } = useTranslation(['giving', 'shell', 'common']);
  const [filter, setFilter] = useUrlFilter(FILTERS);
  const [orderId, setOrderId] = useState('');
  const status = filter === 'all' ? undefined : filter;
  const isBrand = pageKey === 'sales';
  const columns = useDonationColumns(isBrand);
  const path = useOrganisationParameter();
  const donationsQuery = usePaginatedQuery(
    listManagedDonationsInfiniteOptions({ path, query: { status, orderId } }),
  );

  return (
    <PaginatedTable
      label={t(`shell:pages.${pageKey}`)}
      query={donationsQuery}
      columns={columns}
      getRowKey={donation => donation.id}
      toolbar={
        <>
          <FilterChips
            options={FILTERS.map(value => ({
              value,
              label:
                value === 'all'
                  ? t('all')
                  : t(`common:donationStages.${value}`),
            }))}
            value={filter}
            onChange={setFilter}
          />
          {isBrand && (
            <SearchField label={t('sales.search')} onSearch={setOrderId} />
          )}
        </>
      }
      emptyState={
        status || orderId ? (
          <NoResultsState />
        ) : (
          <EmptyState
            icon={HandCoins}
            title={t(`${pageKey}.emptyTitle`)}
            message={t(`${pageKey}.emptyMessage`)}
          />
        )
      }
    />
  );
}
