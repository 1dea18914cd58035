import { isolateText } from '@damla/common/bidi';
import { Landmark } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { type BalanceResponse, createPayout } from '../../../api/generated';
import { zPayoutCreate } from '../../../api/generated/zod.gen';
import { NoticeBanner } from '../../../components/NoticeBanner';
import { showSuccessToast } from '../../../components/showToast';
import { FormDialog } from '../../../forms/FormDialog';
import { TextField } from '../../../forms/TextField';
import { useApiForm } from '../../../forms/useApiForm';
import { useNewItemId } from '../../../forms/useNewItemId';
import { useFormatters } from '../../../i18n/useFormatters';
import { useOrganisationParameter } from '../../../session/useOrganisation';

const payoutSchema = zPayoutCreate.pick({ bankReference: true });

export function PayoutDialog({
  balance,
  onClose,
}: {
  balance: BalanceResponse;
  onClose: () => void;
}) {
  const { t } = useTranslation('giving');
  const { formatMoney } = useFormatters();
  const path = useOrganisationParameter();
  const id = useNewItemId();
  const { ngoId, ngoName, amount, currency, lastEntryId } = balance;
  const form = useApiForm({
    schema: payoutSchema,
    defaultValues: { bankReference: '' },
    sendRequest: ({ bankReference }) =>
      createPayout({
        path,
        body: { id, ngoId, amount, currency, lastEntryId, bankReference },
      }),
    invalidates: ['payouts', 'donations'],
    onSuccess() {
      showSuccessToast(t('record.done'));
      onClose();
    },
  });

  return (
    <FormDialog
      form={form}
      title={t('record.action')}
      submitLabel={t('record.action')}
      onClose={onClose}
    >
      <NoticeBanner
        icon={Landmark}
        title={t('record.transfer', {
          amount: formatMoney(amount, currency),
          ngo: isolateText(ngoName),
        })}
      >
        {t('record.message')}
      </NoticeBanner>
      <TextField
        control={form.control}
        name="bankReference"
        label={t('columns.bankReference')}
        description={t('record.referenceHint')}
        data-autofocus
      />
    </FormDialog>
  );
}
