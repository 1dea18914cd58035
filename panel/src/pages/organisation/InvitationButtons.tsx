import { Button, Group } from '@mantine/core';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useNavigate } from 'react-router';
import {
  acceptInvitationMutation,
  declineInvitationMutation,
} from '../../api/generated/@tanstack/react-query.gen';
import { getOrganisationPath } from '../../session/useOrganisation';

export function InvitationButtons({ invitationId }: { invitationId: string }) {
  const { t } = useTranslation('organisation');
  const navigate = useNavigate();
  const path = { invitation_id: invitationId };
  const meta = { invalidates: ['organisations'] };
  const decline = useMutation({ ...declineInvitationMutation(), meta });
  const accept = useMutation({
    ...acceptInvitationMutation(),
    meta,
    onSuccess: organisation => navigate(getOrganisationPath(organisation.id)),
  });

  return (
    <Group gap="xs" w="max-content">
      <Button
        size="xs"
        variant="default"
        loading={decline.isPending}
        onClick={() => decline.mutate({ path })}
      >
        {t('invitations.decline')}
      </Button>
      <Button
        size="xs"
        loading={accept.isPending}
        onClick={() => accept.mutate({ path })}
      >
        {t('invitations.accept')}
      </Button>
    </Group>
  );
}
