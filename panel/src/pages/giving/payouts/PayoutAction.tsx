import { isolateText } from '@damla/common/bidi';
import { Button } from '@mantine/core';
import { Landmark, Undo2 } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import {
  cancelPayout,
  confirmPayout,
  type PayoutResponse,
} from '../../../api/generated';
import { openConfirmDialog } from '../../../components/confirmDialog';
import { useFormatters } from '../../../i18n/useFormatters';
import { useOrganisation } from '../../../session/useOrganisation';

/** Until a payout is received, the NGO can confirm it and the brand can cancel it. */
export function PayoutAction({
  payout,
  size,
}: {
  payout: PayoutResponse;
  size?: 'xs';
}) {
  const { t } = useTranslation('giving');
  const { formatMoney } = useFormatters();
  const { id, type } = useOrganisation();
  if (payout.receivedAt) {
    return null;
  }
  const isBrand = type === 'brand';
  const actionKey = isBrand ? 'cancel' : 'confirm';
  const sendAction = isBrand ? cancelPayout : confirmPayout;
  const values = {
    amount: formatMoney(payout.amount, payout.currency),
    brand: isolateText(payout.brandName),
    reference: isolateText(payout.bankReference),
  };

  function openDialog(): void {
    openConfirmDialog({
      icon: isBrand ? Undo2 : Landmark,
      title: t(`${actionKey}.title`, values),
      message: t(`${actionKey}.message`, values),
      confirmLabel: t(`${actionKey}.action`),
      isDestructive: isBrand,
      sendRequest: () =>
        sendAction({ path: { organisation_id: id, payout_id: payout.id } }),
      invalidates: ['payouts', 'donations'],
      successMessage: t(`${actionKey}.done`),
    });
  }

  return (
    <Button
      size={size}
      variant={isBrand ? 'default' : 'filled'}
      onClick={openDialog}
    >
      {t(`${actionKey}.action`)}
    </Button>
  );
}
