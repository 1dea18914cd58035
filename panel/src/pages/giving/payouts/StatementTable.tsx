import { usePaginatedQuery } from '@damla/common/api/usePaginatedQuery';
import type { Tone } from '@damla/common/palette';
import { useTranslation } from 'react-i18next';
import type {
  LedgerEntryType,
  PayoutResponse,
  StatementEntryResponse,
} from '../../../api/generated';
import { listStatementEntriesInfiniteOptions } from '../../../api/generated/@tanstack/react-query.gen';
import type { Column } from '../../../components/DataTable';
import { NoResultsState } from '../../../components/NoResultsState';
import { PaginatedTable } from '../../../components/PaginatedTable';
import { StatusTag } from '../../../components/StatusTag';
import { useFullDate } from '../../../i18n/useFullDate';
import { useOrganisationParameter } from '../../../session/useOrganisation';
import { MoneyText } from '../MoneyText';

const SHORT_ID_LENGTH = 8;

const ENTRY_TONES: Record<LedgerEntryType, Tone> = {
  sale: 'success',
  partial_return: 'warning',
  return: 'danger',
};

export function StatementTable({ payout }: { payout: PayoutResponse }) {
  const { t } = useTranslation('giving');
  const formatFullDate = useFullDate();
  const path = { ...useOrganisationParameter(), payout_id: payout.id };
  const entriesQuery = usePaginatedQuery(
    listStatementEntriesInfiniteOptions({ path }),
  );
  const columns: Column<StatementEntryResponse>[] = [
    {
      header: t('columns.date'),
      renderCell: ({ createdAt }) => formatFullDate(createdAt),
    },
    {
      header: t('columns.type'),
      renderCell: ({ type }) => (
        <StatusTag tone={ENTRY_TONES[type]}>
          {t(`entryTypes.${type}`)}
        </StatusTag>
      ),
    },
    {
      header: t('columns.reference'),
      renderCell: ({ orderId, donationId }) => (
        <bdi>{orderId ?? donationId.slice(0, SHORT_ID_LENGTH)}</bdi>
      ),
    },
    {
      header: t('columns.amount'),
      align: 'end',
      renderCell: ({ amount }) => (
        <MoneyText amount={amount} currency={payout.currency} />
      ),
    },
  ];

  return (
    <PaginatedTable
      label={t('statement.title')}
      query={entriesQuery}
      columns={columns}
      getRowKey={entry => entry.id}
      emptyState={<NoResultsState />}
    />
  );
}
