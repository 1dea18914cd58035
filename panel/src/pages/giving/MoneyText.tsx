import { Text } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/useFormatters';

interface MoneyTextProps {
  amount: string;
  currency: string;
  /** Displayed beneath the amount when it is above zero. */
  returnedAmount?: string;
}

export function MoneyText({
  amount,
  currency,
  returnedAmount = '0',
}: MoneyTextProps) {
  const { t } = useTranslation('giving');
  const { formatMoney } = useFormatters();

  return (
    <>
      <Text fw={500} c={Number(amount) < 0 ? 'danger' : undefined}>
        {formatMoney(amount, currency)}
      </Text>
      {Number(returnedAmount) > 0 && (
        <Text size="xs" c="dimmed">
          {t('afterReturns', { amount: formatMoney(returnedAmount, currency) })}
        </Text>
      )}
    </>
  );
}
