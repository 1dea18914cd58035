import { getRaisedAmount } from '@damla/common/giving';
import { useQuery } from '@tanstack/react-query';
import { getGivingSummaryOptions } from '../../../api/generated/@tanstack/react-query.gen';
import { useFormatters } from '../../../i18n/useFormatters';

const UNKNOWN_AMOUNT_TEXT = '–';

/** Format the confirmed and paid-out donations in the user's most used currency. */
export function useDonatedText(): string {
  const { formatCompactMoney, formatNumber } = useFormatters();
  const { data: summary } = useQuery(getGivingSummaryOptions());
  if (!summary) {
    return UNKNOWN_AMOUNT_TEXT;
  }
  const [totals] = summary.totals;
  if (!totals) {
    return formatNumber(0);
  }
  return formatCompactMoney(getRaisedAmount(totals), totals.currency);
}
