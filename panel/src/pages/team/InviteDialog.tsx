import { ClipboardList, KeyRound } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { inviteMember } from '../../api/generated';
import { zInvitationCreate } from '../../api/generated/zod.gen';
import { showSuccessToast } from '../../components/showToast';
import { FormDialog } from '../../forms/FormDialog';
import { OptionCardsField } from '../../forms/OptionCardsField';
import { TextField } from '../../forms/TextField';
import { useApiForm } from '../../forms/useApiForm';
import { useOrganisation } from '../../session/useOrganisation';

const ROLES = [
  { value: 'coordinator', icon: ClipboardList },
  { value: 'owner', icon: KeyRound },
] as const;

export function InviteDialog({
  onClose,
  onSent,
}: {
  onClose: () => void;
  onSent: () => void;
}) {
  const { t } = useTranslation('team');
  const { id } = useOrganisation();
  const form = useApiForm({
    schema: zInvitationCreate,
    defaultValues: { email: '', role: 'coordinator' },
    sendRequest: body => inviteMember({ path: { organisation_id: id }, body }),
    invalidates: ['organisations'],
    onSuccess() {
      showSuccessToast(t('invite.sent'));
      onSent();
      onClose();
    },
  });
  const roleOptions = ROLES.map(role => ({
    ...role,
    title: t(`roles.${role.value}.title`),
    caption: t(`roles.${role.value}.caption`),
  }));

  return (
    <FormDialog
      form={form}
      title={t('invite.title')}
      submitLabel={t('invite.submit')}
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="email"
        type="email"
        label={t('email')}
        autoComplete="off"
        data-autofocus
      />
      <OptionCardsField
        control={form.control}
        name="role"
        label={t('role')}
        options={roleOptions}
      />
    </FormDialog>
  );
}
