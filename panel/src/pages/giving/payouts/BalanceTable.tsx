import { usePaginatedQuery } from '@damla/common/api/usePaginatedQuery';
import { Button, Text, Title } from '@mantine/core';
import { CircleCheck } from 'lucide-react';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { BalanceResponse } from '../../../api/generated';
import { listBalancesInfiniteOptions } from '../../../api/generated/@tanstack/react-query.gen';
import type { Column } from '../../../components/DataTable';
import { EmptyState } from '../../../components/EmptyState';
import { NameCell } from '../../../components/NameCell';
import { PaginatedTable } from '../../../components/PaginatedTable';
import { useFormatters } from '../../../i18n/useFormatters';
import { useOrganisationParameter } from '../../../session/useOrganisation';
import { DueDate } from '../DueDate';
import { MoneyText } from '../MoneyText';
import { PayoutDialog } from './PayoutDialog';

export function BalanceTable() {
  const { t } = useTranslation('giving');
  const { formatNumber } = useFormatters();
  const path = useOrganisationParameter();
  const balancesQuery = usePaginatedQuery(
    listBalancesInfiniteOptions({ path }),
  );
  // A snapshot, so that a live update cannot change the amount during the bank transfer.
  const [selectedBalance, setSelectedBalance] = useState<BalanceResponse>();

  function renderDueDate({ amount, dueAt }: BalanceResponse): ReactNode {
    return Number(amount) < 0 ? (
      <Text c="dimmed">{t('balances.negative')}</Text>
    ) : (
      dueAt && <DueDate dueAt={dueAt} />
    );
  }

  const columns: Column<BalanceResponse>[] = [
    {
      header: t('columns.ngo'),
      renderCell: ({ ngoName }) => <NameCell shape="rounded" name={ngoName} />,
    },
    {
      header: t('columns.sales'),
      isSecondary: true,
      renderCell: ({ saleCount }) => formatNumber(saleCount),
    },
    { header: t('columns.payout'), renderCell: renderDueDate },
    {
      header: t('columns.amount'),
      align: 'end',
      renderCell: balance => <MoneyText {...balance} />,
    },
    {
      renderCell: balance =>
        Number(balance.amount) > 0 && (
          <Button
            size="xs"
            variant="light"
            onClick={() => setSelectedBalance(balance)}
          >
            {t('record.action')}
          </Button>
        ),
    },
  ];

  return (
    <>
      <PaginatedTable
        label={t('balances.title')}
        query={balancesQuery}
        columns={columns}
        getRowKey={({ ngoId, currency }) => `${ngoId}:${currency}`}
        toolbar={<Title order={2}>{t('balances.title')}</Title>}
        emptyState={
          <EmptyState
            icon={CircleCheck}
            title={t('balances.emptyTitle')}
            message={t('balances.emptyMessage')}
          />
        }
      />
      {selectedBalance && (
        <PayoutDialog
          balance={selectedBalance}
          onClose={() => setSelectedBalance(undefined)}
        />
      )}
    </>
  );
}
