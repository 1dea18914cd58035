import { useTranslation } from 'react-i18next';
import type { Finding } from '../../../../api/generated';
import { useFormatters } from '../../../../i18n/useFormatters';
import { useDraft } from '../draft/useDraft';

export function useFindingMessage(): (finding: Finding) => string {
  const { t } = useTranslation(['proposals', 'grants']);
  const { formatShortMoney, formatPercent } = useFormatters();
  const { proposal, content } = useDraft();
  const currency = proposal.grant?.currency ?? content.currency;

  // Each message uses the one form of the value that suits it.
  return ({ code, value }) => {
    const number = Number(value);
    return t(`findings.${code}`, {
      number,
      currency,
      amount: formatShortMoney(number, currency),
      percentage: formatPercent(number),
      duration: t('grants:months', { count: number }),
    });
  };
}
