import { isolateText } from '@damla/common/bidi';
import { Button } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { Pencil, Trash2 } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { useNavigate } from 'react-router';
import { type CommunityResponse, deleteCommunity } from '../../api/generated';
import { ActionMenu } from '../../components/ActionMenu';
import { createConfirmedAction } from '../../components/confirmDialog';
import { PageHeader } from '../../components/PageHeader';
import { useOrganisationPath } from '../../session/useOrganisation';
import { CommunityDialog } from './CommunityDialog';

export function CommunityHeader({
  community,
}: {
  community: CommunityResponse;
}) {
  const { t } = useTranslation(['communities', 'shell']);
  const navigate = useNavigate();
  const listPath = useOrganisationPath()('communities');
  const [isEditing, editDialog] = useDisclosure();
  const deleteAction = createConfirmedAction({
    icon: Trash2,
    title: t('delete.title', { name: isolateText(community.name) }),
    message: t('delete.message'),
    confirmLabel: t('delete.action'),
    isDestructive: true,
    sendRequest: () =>
      deleteCommunity({ path: { community_id: community.id } }),
    invalidates: ['communities'],
    successMessage: t('delete.done'),
    onSuccess: () => navigate(listPath, { replace: true }),
  });

  return (
    <>
      <PageHeader
        title={community.name}
        breadcrumb={{ label: t('shell:pages.communities'), to: listPath }}
        description={
          community.description && isolateText(community.description)
        }
        actions={
          <>
            <Button
              variant="default"
              leftSection={<Pencil />}
              onClick={editDialog.open}
            >
              {t('edit.action')}
            </Button>
            <ActionMenu
              variant="default"
              itemName={community.name}
              actions={[deleteAction]}
            />
          </>
        }
      />
      {isEditing && (
        <CommunityDialog community={community} onClose={editDialog.close} />
      )}
    </>
  );
}
