import { isolateText } from '@damla/common/bidi';
import { useMutation } from '@tanstack/react-query';
import { CalendarX, Copy, Lock, LockOpen, Pencil } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { useNavigate } from 'react-router';
import { useOrganisationPath } from '../../session/useOrganisation';
import { ActionMenu, type MenuAction } from '../ActionMenu';
import { createConfirmedAction } from '../confirmDialog';
import { showSuccessToast } from '../showToast';
import { getKind, isOver, type Opportunity } from './opportunity';
import { OPPORTUNITY_APIS } from './opportunityApis';

interface OpportunityMenuProps {
  opportunity: Opportunity;
  isInHeader?: boolean;
}

export function OpportunityMenu({
  opportunity,
  isInHeader = false,
}: OpportunityMenuProps) {
  const { t } = useTranslation('opportunities');
  const navigate = useNavigate();
  const getPath = useOrganisationPath();
  const { id, title, status } = opportunity;
  const kind = getKind(opportunity);
  const { sendUpdate } = OPPORTUNITY_APIS[kind];
  const isOpen = status === 'open';
  const isCancelled = status === 'cancelled';
  const statusChange = useMutation({
    mutationFn: (newStatus: 'open' | 'closed') =>
      sendUpdate(id, { status: newStatus }),
    meta: { invalidates: [kind] },
    onSuccess: (_, newStatus) =>
      showSuccessToast(t(`${kind}.statusChanged.${newStatus}`)),
  });

  const cancelAction = createConfirmedAction({
    icon: CalendarX,
    title: t('cancelTitle', { title: isolateText(title) }),
    message: t(`${kind}.cancelMessage`),
    confirmLabel: t(`${kind}.cancel`),
    isDestructive: true,
    sendRequest: () => sendUpdate(id, { status: 'cancelled' }),
    invalidates: [kind, 'applications'],
    successMessage: t(`${kind}.statusChanged.cancelled`),
  });
  const actions: MenuAction[] = [
    {
      label: t('edit'),
      icon: Pencil,
      isHidden: isCancelled,
      onSelect: () => navigate(getPath(`${kind}/${id}/edit`)),
    },
    {
      label: t('duplicate'),
      icon: Copy,
      onSelect: () => navigate(getPath(`${kind}/${id}/duplicate`)),
    },
    {
      label: t(isOpen ? `${kind}.close` : `${kind}.reopen`),
      icon: isOpen ? Lock : LockOpen,
      isHidden: isOver(opportunity),
      onSelect: () => statusChange.mutate(isOpen ? 'closed' : 'open'),
    },
    { ...cancelAction, isHidden: isCancelled },
  ];

  return (
    <ActionMenu
      itemName={title}
      actions={actions}
      variant={isInHeader ? 'default' : 'subtle'}
      isLoading={statusChange.isPending}
    />
  );
}
