import { DONATION_STAGE_TONES } from '@damla/common/giving';
import { Anchor } from '@mantine/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import type { ManagedDonationResponse } from '../../../api/generated';
import type { Column } from '../../../components/DataTable';
import { NameCell } from '../../../components/NameCell';
import { StatusTag } from '../../../components/StatusTag';
import { useFullDate } from '../../../i18n/useFullDate';
import { useOrganisationPath } from '../../../session/useOrganisation';
import { DueDate } from '../DueDate';
import { MoneyText } from '../MoneyText';

export function useDonationColumns(
  isBrand: boolean,
): Column<ManagedDonationResponse>[] {
  const { t } = useTranslation(['giving', 'common']);
  const formatFullDate = useFullDate();
  const getPath = useOrganisationPath();

  function renderPayout({
    payoutId,
    payoutDueAt,
    status,
  }: ManagedDonationResponse): ReactNode {
    if (payoutId) {
      return (
        <Anchor component={Link} to={getPath(`payouts/${payoutId}`)}>
          {t('statement.title')}
        </Anchor>
      );
    }
    return (
      status === 'confirmed' && payoutDueAt && <DueDate dueAt={payoutDueAt} />
    );
  }

  return [
    {
      header: t(isBrand ? 'columns.ngoAndOrder' : 'columns.brand'),
      renderCell: donation => (
        <NameCell
          shape="rounded"
          name={isBrand ? donation.ngoName : donation.brandName}
          caption={donation.orderId}
        />
      ),
    },
    {
      header: t('columns.date'),
      renderCell: ({ reportedAt }) => formatFullDate(reportedAt),
    },
    {
      header: t('columns.status'),
      renderCell: ({ status }) => (
        <StatusTag tone={DONATION_STAGE_TONES[status]}>
          {t(`common:donationStages.${status}`)}
        </StatusTag>
      ),
    },
    { header: t('columns.payout'), renderCell: renderPayout },
    {
      header: t('columns.donation'),
      align: 'end',
      renderCell: donation => <MoneyText {...donation} />,
    },
  ];
}
