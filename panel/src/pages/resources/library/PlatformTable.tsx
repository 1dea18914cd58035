import { Text } from '@mantine/core';
import { Globe } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type {
  PlatformFigureReference,
  PlatformTotalResponse,
} from '../../../api/generated';
import type { Column } from '../../../components/DataTable';
import { EmptyState } from '../../../components/EmptyState';
import { FilterChips } from '../../../components/FilterChips';
import { PaginatedTable } from '../../../components/PaginatedTable';
import type { PlatformTotals } from './usePlatformTotals';

const DIMENSIONS = ['category', 'city'] as const;
const METRICS = ['volunteers', 'hours'] as const;

export type PlatformMetric = PlatformFigureReference['metric'];

export function getMetricValue(
  total: PlatformTotalResponse,
  metric: PlatformMetric,
): number {
  return metric === 'hours' ? Number(total.hours) : total.volunteerCount;
}

interface PlatformTableProps {
  totals: PlatformTotals;
  renderValue: (
    total: PlatformTotalResponse,
    metric: PlatformMetric,
  ) => ReactNode;
  action?: ReactNode;
}

export function PlatformTable({
  totals: { dimension, setDimension, query, getGroupName },
  renderValue,
  action,
}: PlatformTableProps) {
  const { t } = useTranslation('library');
  const columns: Column<PlatformTotalResponse>[] = [
    {
      header: t(`dimensions.${dimension}.column`),
      renderCell: total => (
        <Text fw={500}>
          <bdi>{getGroupName(total)}</bdi>
        </Text>
      ),
    },
    ...METRICS.map<Column<PlatformTotalResponse>>(metric => ({
      header: t(`metrics.${metric}.label`),
      renderCell: total => renderValue(total, metric),
    })),
  ];

  return (
    <PaginatedTable
      label={t('views.platform')}
      query={query}
      columns={columns}
      getRowKey={total => total.key}
      toolbar={
        <>
          <FilterChips
            options={DIMENSIONS.map(value => ({
              value,
              label: t(`dimensions.${value}.filter`),
            }))}
            value={dimension}
            onChange={setDimension}
          />
          {action}
        </>
      }
      emptyState={
        <EmptyState
          icon={Globe}
          title={t('platform.emptyTitle')}
          message={t('platform.emptyMessage')}
        />
      }
    />
  );
}
