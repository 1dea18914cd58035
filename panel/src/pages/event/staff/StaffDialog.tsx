import { useTranslation } from 'react-i18next';
import { addEventStaff } from '../../../api/generated';
import { zEventStaffCreate } from '../../../api/generated/zod.gen';
import { showSuccessToast } from '../../../components/showToast';
import { FormDialog } from '../../../forms/FormDialog';
import { TextField } from '../../../forms/TextField';
import { useApiForm } from '../../../forms/useApiForm';

export function StaffDialog({
  eventId,
  onClose,
}: {
  eventId: string;
  onClose: () => void;
}) {
  const { t } = useTranslation(['eventDay', 'team']);
  const form = useApiForm({
    schema: zEventStaffCreate,
    defaultValues: { email: '' },
    sendRequest: body => addEventStaff({ path: { event_id: eventId }, body }),
    invalidates: ['events'],
    onSuccess() {
      showSuccessToast(t('staff.added'));
      onClose();
    },
  });

  return (
    <FormDialog
      form={form}
      title={t('staff.add')}
      description={t('staff.addDescription')}
      submitLabel={t('staff.add')}
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="email"
        type="email"
        label={t('team:email')}
        autoComplete="off"
        data-autofocus
      />
    </FormDialog>
  );
}
