import { isolateText } from '@damla/common/bidi';
import { Button } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { FilePen, Pencil, Trash2 } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { useNavigate } from 'react-router';
import {
  deletePrivateGrant,
  type OrganisationGrantResponse,
} from '../../../api/generated';
import { ActionMenu } from '../../../components/ActionMenu';
import { createConfirmedAction } from '../../../components/confirmDialog';
import { PageHeader } from '../../../components/PageHeader';
import {
  useOrganisationParameter,
  useOrganisationPath,
} from '../../../session/useOrganisation';
import { NewProposalDialog } from '../proposals/NewProposalDialog';
import { DeadlineTag } from './DeadlineTag';
import { GrantDialog } from './GrantDialog';
import { TrackingMenu } from './TrackingMenu';

export function GrantHeader({ grant }: { grant: OrganisationGrantResponse }) {
  const { t } = useTranslation(['grants', 'shell']);
  const navigate = useNavigate();
  const listPath = useOrganisationPath()('grants');
  const path = { ...useOrganisationParameter(), grant_id: grant.id };
  const [isEditing, editDialog] = useDisclosure();
  const [isStartingProposal, proposalDialog] = useDisclosure();
  const privateActions = [
    { label: t('form.edit'), icon: Pencil, onSelect: editDialog.open },
    createConfirmedAction({
      icon: Trash2,
      title: t('delete.title', { name: isolateText(grant.title) }),
      message: t('delete.message'),
      confirmLabel: t('delete.action'),
      isDestructive: true,
      sendRequest: () => deletePrivateGrant({ path }),
      invalidates: ['grants'],
      successMessage: t('delete.done'),
      onSuccess: () => navigate(listPath, { replace: true }),
    }),
  ];

  return (
    <>
      <PageHeader
        title={grant.title}
        breadcrumb={{
          label: t('shell:pages.grants'),
          to: listPath,
          detail: isolateText(grant.funder),
        }}
        tag={<DeadlineTag grant={grant} />}
        actions={
          <>
            <TrackingMenu grant={grant} />
            <Button leftSection={<FilePen />} onClick={proposalDialog.open}>
              {t('startProposal')}
            </Button>
            {grant.isPrivate && (
              <ActionMenu
                variant="default"
                itemName={grant.title}
                actions={privateActions}
              />
            )}
          </>
        }
      />
      {isEditing && (
        <GrantDialog
          grant={grant}
          organisationId={path.organisation_id}
          onClose={editDialog.close}
        />
      )}
      {isStartingProposal && (
        <NewProposalDialog grant={grant} onClose={proposalDialog.close} />
      )}
    </>
  );
}
