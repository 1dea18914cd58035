import { usePaginatedQuery } from '@damla/common/api/usePaginatedQuery';
import { Flag } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import {
  type ContentReportResponse,
  ContentReportStatus,
} from '../../api/generated';
import { listReportsInfiniteOptions } from '../../api/generated/@tanstack/react-query.gen';
import type { Column } from '../../components/DataTable';
import { EmptyState } from '../../components/EmptyState';
import { FilterChips } from '../../components/FilterChips';
import { PageHeader } from '../../components/PageHeader';
import { PaginatedTable } from '../../components/PaginatedTable';
import { useUrlFilter } from '../../components/useUrlFilter';
import { ReasonCell, ReportedItemCell } from './reportCells';
import { ReportMenu } from './ReportMenu';

const STATUSES = Object.values(ContentReportStatus);

export function ReportsPage() {
  const { t } = useTranslation(['admin', 'shell', 'common']);
  const [status, setStatus] = useUrlFilter(STATUSES);
  const reportsQuery = usePaginatedQuery(
    listReportsInfiniteOptions({ query: { status } }),
  );
  const columns: Column<ContentReportResponse>[] = [
    {
      header: t('reports.content'),
      renderCell: report => <ReportedItemCell item={report.item} />,
    },
    {
      header: t('reports.report'),
      renderCell: report => <ReasonCell report={report} />,
    },
    { renderCell: report => <ReportMenu report={report} /> },
  ];

  return (
    <>
      <PageHeader
        title={t('shell:pages.contentReports')}
        description={t('reports.description')}
      />
      <PaginatedTable
        label={t('shell:pages.contentReports')}
        query={reportsQuery}
        columns={columns}
        getRowKey={report => report.id}
        emptyState={
          <EmptyState
            icon={Flag}
            title={t(`reports.emptyTitles.${status}`)}
            message={t('reports.emptyMessage')}
          />
        }
        toolbar={
          <FilterChips
            options={STATUSES.map(value => ({
              value,
              label: t(`common:reportStatuses.${value}`),
            }))}
            value={status}
            onChange={setStatus}
          />
        }
      />
    </>
  );
}
