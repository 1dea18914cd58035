import { useMutation } from '@tanstack/react-query';
import { MailX, Send } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import {
  type InvitationResponse,
  inviteMember,
  revokeInvitation,
} from '../../api/generated';
import { ActionMenu } from '../../components/ActionMenu';
import { showSuccessToast } from '../../components/showToast';

export function SentInvitationMenu({
  invitation,
}: {
  invitation: InvitationResponse;
}) {
  const { t } = useTranslation('team');
  const { id, orgId, email, role } = invitation;
  const meta = { invalidates: ['organisations'] };
  const resend = useMutation({
    mutationFn: () =>
      inviteMember({ path: { organisation_id: orgId }, body: { email, role } }),
    meta,
    onSuccess: () => showSuccessToast(t('invite.sent')),
  });
  const revoke = useMutation({
    mutationFn: () =>
      revokeInvitation({ path: { organisation_id: orgId, invitation_id: id } }),
    meta,
    onSuccess: () => showSuccessToast(t('invitations.revoked')),
  });

  return (
    <ActionMenu
      itemName={email}
      isLoading={resend.isPending || revoke.isPending}
      actions={[
        {
          label: t('invitations.resend'),
          icon: Send,
          onSelect: () => resend.mutate(),
        },
        {
          label: t('invitations.revoke'),
          icon: MailX,
          isDestructive: true,
          onSelect: () => revoke.mutate(),
        },
      ]}
    />
  );
}
