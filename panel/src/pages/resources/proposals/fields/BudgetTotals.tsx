import { Stack, Text } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import { StatisticsCard } from '../../../../components/StatisticsCard';
import { useFormatters } from '../../../../i18n/useFormatters';
import { useGrantTexts } from '../../grants/useGrantTexts';
import { useDraft } from '../draft/useDraft';

export function BudgetTotals() {
  const { t } = useTranslation('proposals');
  const { formatMoney, formatPercent } = useFormatters();
  const { formatAmountRange } = useGrantTexts();
  const { proposal, content, saveError } = useDraft();
  const { budget, grant } = proposal;
  const formatAmount = (amount: string) =>
    formatMoney(amount, content.currency);

  return (
    <Stack gap="xs">
      <StatisticsCard
        statistics={[
          {
            label: t('budget.totalCost'),
            value: formatAmount(budget.totalCost),
          },
          {
            label: t('budget.coFundingShare', {
              percentage: formatPercent(budget.coFundingPct),
            }),
            value: formatAmount(budget.coFunding),
          },
          {
            label: t('budget.requested'),
            value: formatAmount(budget.requestedAmount),
          },
        ]}
      />
      {saveError && (
        <Text size="xs" c="warning" ta="center">
          {t('budget.outdated')}
        </Text>
      )}
      {grant && (
        <Text size="xs" c="dimmed" ta="center">
          {t('budget.grantRange', { range: formatAmountRange(grant) })}
        </Text>
      )}
    </Stack>
  );
}
