import type { Tone } from '@damla/common/palette';
import { useTranslation } from 'react-i18next';
import {
  importReports,
  previewReportImport,
  type ReportImportResult,
  type ReportOutcome,
  type SaleReportResponse,
} from '../../../api/generated';
import { zReportOutcome } from '../../../api/generated/zod.gen';
import { type Column, DataTable } from '../../../components/DataTable';
import { StatisticsCard } from '../../../components/StatisticsCard';
import { StatusTag } from '../../../components/StatusTag';
import { useFormatters } from '../../../i18n/useFormatters';
import { useOrganisationParameter } from '../../../session/useOrganisation';
import { BrandContent } from '../BrandContent';
import { MoneyText } from '../MoneyText';
import { ImportLayout } from './ImportLayout';

const OUTCOME_TONES: Record<ReportOutcome, Tone> = {
  confirmed: 'success',
  reduced: 'warning',
  rejected: 'danger',
  unchanged: 'neutral',
};

export function SalesImportPage() {
  const path = useOrganisationParameter();

  return (
    <BrandContent pageKey="sales">
      {() => (
        <ImportLayout<ReportImportResult>
          kind="sales"
          requestPreview={options => previewReportImport({ ...options, path })}
          requestImport={options => importReports({ ...options, path })}
        >
          {result => <SalesPreview result={result} />}
        </ImportLayout>
      )}
    </BrandContent>
  );
}

function SalesPreview({ result }: { result: ReportImportResult }) {
  const { t } = useTranslation(['imports', 'giving']);
  const { formatMoney } = useFormatters();
  const columns: Column<SaleReportResponse>[] = [
    {
      header: t('giving:columns.order'),
      renderCell: ({ orderId }) => <bdi>{orderId}</bdi>,
    },
    {
      header: t('giving:columns.status'),
      renderCell: ({ outcome }) => (
        <StatusTag tone={OUTCOME_TONES[outcome]}>
          {t(`sales.outcomes.${outcome}`)}
        </StatusTag>
      ),
    },
    {
      header: t('giving:columns.commission'),
      align: 'end',
      renderCell: ({ commission, currency }) =>
        formatMoney(commission, currency),
    },
    {
      header: t('giving:columns.donation'),
      align: 'end',
      renderCell: report => <MoneyText {...report} />,
    },
  ];

  return (
    <>
      <StatisticsCard
        statistics={zReportOutcome.options.map(outcome => ({
          label: t(`sales.outcomes.${outcome}`),
          value: result[`${outcome}Count`],
        }))}
      />
      <DataTable
        label={t('sales.title')}
        columns={columns}
        items={result.firstRows}
        getRowKey={report => result.firstRows.indexOf(report)}
      />
    </>
  );
}
