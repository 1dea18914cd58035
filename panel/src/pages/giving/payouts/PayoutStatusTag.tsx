import { Check, Clock } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import type { PayoutResponse } from '../../../api/generated';
import { StatusTag } from '../../../components/StatusTag';

export function PayoutStatusTag({ payout }: { payout: PayoutResponse }) {
  const { t } = useTranslation('giving');

  return payout.receivedAt ? (
    <StatusTag tone="success" icon={Check}>
      {t('payouts.received')}
    </StatusTag>
  ) : (
    <StatusTag tone="warning" icon={Clock}>
      {t('payouts.awaiting')}
    </StatusTag>
  );
}
