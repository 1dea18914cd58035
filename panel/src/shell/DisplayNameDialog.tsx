import { useTranslation } from 'react-i18next';
import { updateMe } from '../api/generated';
import { zUpdateProfileRequest } from '../api/generated/zod.gen';
import { FormDialog } from '../forms/FormDialog';
import { TextField } from '../forms/TextField';
import { useApiForm } from '../forms/useApiForm';
import { useSession } from '../session/useSession';

export function DisplayNameDialog({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation('shell');
  const { user } = useSession();
  const form = useApiForm({
    schema: zUpdateProfileRequest.pick({ displayName: true }),
    defaultValues: { displayName: user.displayName },
    sendRequest: body => updateMe({ body }),
    invalidates: ['me', 'organisations'],
    onSuccess: onClose,
  });

  return (
    <FormDialog form={form} title={t('account.editName')} onClose={onClose}>
      <TextField
        control={form.control}
        name="displayName"
        label={t('account.name')}
        description={t('account.nameHint')}
        autoComplete="name"
        data-autofocus
      />
    </FormDialog>
  );
}
