import { isolateText } from '@damla/common/bidi';
import { Progress, Text } from '@mantine/core';
import { Trash2 } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { deleteProposal, type ProposalSummary } from '../../../api/generated';
import { ActionMenu, type MenuAction } from '../../../components/ActionMenu';
import { createConfirmedAction } from '../../../components/confirmDialog';
import type { Column } from '../../../components/DataTable';
import { TitleCell } from '../../../components/TitleCell';
import { useFormatters } from '../../../i18n/useFormatters';
import { createDraftStorage } from '../../../session/localDrafts';
import {
  useOrganisationParameter,
  useOrganisationPath,
} from '../../../session/useOrganisation';
import { useSession } from '../../../session/useSession';
import { SECTIONS } from './sections';

export function useProposalColumns(): Column<ProposalSummary>[] {
  const { t } = useTranslation('proposals');
  const { formatShortMoney, formatElapsedTime } = useFormatters();
  const { user } = useSession();
  const getPath = useOrganisationPath();
  const path = useOrganisationParameter();
  const getTitle = ({ title }: ProposalSummary) =>
    title.trim() || t('untitled');

  function createDeleteAction(proposal: ProposalSummary): MenuAction {
    return createConfirmedAction({
      icon: Trash2,
      title: t('delete.title', { name: isolateText(getTitle(proposal)) }),
      message: t('delete.message'),
      confirmLabel: t('delete.action'),
      isDestructive: true,
      sendRequest: () =>
        deleteProposal({ path: { ...path, proposal_id: proposal.id } }),
      invalidates: ['proposals'],
      successMessage: t('delete.done'),
      onSuccess: () => createDraftStorage(user.id, proposal.id).remove(),
    });
  }

  return [
    {
      header: t('list.proposal'),
      renderCell: proposal => (
        <TitleCell
          title={getTitle(proposal)}
          caption={proposal.grantTitle ?? t('grant.none')}
          to={getPath(`proposals/${proposal.id}`)}
        />
      ),
    },
    {
      header: t('list.sections'),
      renderCell: ({ writtenSectionCount }) => (
        <>
          <Text size="xs" c="neutral">
            {t('progress.fraction', {
              done: writtenSectionCount,
              total: SECTIONS.length,
            })}
          </Text>
          <Progress
            aria-hidden
            mt={4}
            w={120}
            value={(writtenSectionCount / SECTIONS.length) * 100}
          />
        </>
      ),
    },
    {
      header: t('budget.requested'),
      renderCell: ({ requestedAmount, currency }) =>
        Number(requestedAmount) > 0
          ? formatShortMoney(requestedAmount, currency)
          : '—',
    },
    {
      header: t('list.edited'),
      isSecondary: true,
      renderCell: ({ updatedAt, editorName }) => (
        <>
          <Text>{formatElapsedTime(updatedAt)}</Text>
          <Text size="xs" c="dimmed">
            <bdi>{editorName}</bdi>
          </Text>
        </>
      ),
    },
    {
      renderCell: proposal => (
        <ActionMenu
          itemName={getTitle(proposal)}
          actions={[createDeleteAction(proposal)]}
        />
      ),
    },
  ];
}
