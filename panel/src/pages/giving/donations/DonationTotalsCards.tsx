import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { getManagedDonationTotalsOptions } from '../../../api/generated/@tanstack/react-query.gen';
import { StatisticsCard } from '../../../components/StatisticsCard';
import { useFormatters } from '../../../i18n/useFormatters';
import { useOrganisationParameter } from '../../../session/useOrganisation';

const TOTAL_NAMES = ['confirmed', 'paidOut', 'returned'] as const;

/** One card for each currency. */
export function DonationTotalsCards({
  pageKey,
}: {
  pageKey: 'donations' | 'sales';
}) {
  const { t } = useTranslation('giving');
  const { formatMoney } = useFormatters();
  const path = useOrganisationParameter();
  const totalsQuery = useQuery(getManagedDonationTotalsOptions({ path }));
  const currencyTotals = totalsQuery.isPending
    ? [undefined]
    : totalsQuery.data?.totals;

  return currencyTotals?.map((totals, index) => (
    <StatisticsCard
      key={index}
      statistics={TOTAL_NAMES.map(name => ({
        label: t(`${pageKey}.totals.${name}`),
        value: totals && formatMoney(totals[name], totals.currency),
      }))}
    />
  ));
}
