import { usePaginatedQuery } from '@damla/common/api/usePaginatedQuery';
import { Anchor, Stack, Title } from '@mantine/core';
import { Landmark } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import type { PayoutResponse } from '../../../api/generated';
import { listPayoutsInfiniteOptions } from '../../../api/generated/@tanstack/react-query.gen';
import type { Column } from '../../../components/DataTable';
import { EmptyState } from '../../../components/EmptyState';
import { NameCell } from '../../../components/NameCell';
import { PaginatedTable } from '../../../components/PaginatedTable';
import { useFullDate } from '../../../i18n/useFullDate';
import {
  useOrganisation,
  useOrganisationPath,
} from '../../../session/useOrganisation';
import { MoneyText } from '../MoneyText';
import { PayoutAction } from './PayoutAction';
import { PayoutStatusTag } from './PayoutStatusTag';

export function PayoutTable() {
  const { t } = useTranslation('giving');
  const formatFullDate = useFullDate();
  const getPath = useOrganisationPath();
  const { id, type } = useOrganisation();
  const isBrand = type === 'brand';
  const payoutsQuery = usePaginatedQuery(
    listPayoutsInfiniteOptions({ path: { organisation_id: id } }),
  );
  const columns: Column<PayoutResponse>[] = [
    {
      header: t(isBrand ? 'columns.ngo' : 'columns.brand'),
      renderCell: payout => (
        <NameCell
          shape="rounded"
          name={isBrand ? payout.ngoName : payout.brandName}
          caption={payout.bankReference}
        />
      ),
    },
    {
      header: t('statement.title'),
      renderCell: payout => (
        <Stack gap={4} align="flex-start">
          <Anchor component={Link} to={getPath(`payouts/${payout.id}`)}>
            {formatFullDate(payout.createdAt)}
          </Anchor>
          <PayoutStatusTag payout={payout} />
        </Stack>
      ),
    },
    {
      header: t('columns.amount'),
      align: 'end',
      isCompact: true,
      renderCell: payout => <MoneyText {...payout} />,
    },
    { renderCell: payout => <PayoutAction payout={payout} size="xs" /> },
  ];

  return (
    <PaginatedTable
      label={t('payouts.history')}
      query={payoutsQuery}
      columns={columns}
      getRowKey={payout => payout.id}
      toolbar={<Title order={2}>{t('payouts.history')}</Title>}
      emptyState={
        <EmptyState
          icon={Landmark}
          title={t('payouts.emptyTitle')}
          message={t('payouts.emptyMessage')}
        />
      }
    />
  );
}
