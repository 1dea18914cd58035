import { isolateText } from '@damla/common/bidi';
import { ArrowLeftRight, LogOut, UserRoundMinus } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { useNavigate } from 'react-router';
import {
  type MemberResponse,
  removeMember,
  updateMember,
} from '../../api/generated';
import { getAccountName } from '../../components/AccountCell';
import { ActionMenu } from '../../components/ActionMenu';
import { createConfirmedAction } from '../../components/confirmDialog';
import { useOrganisation } from '../../session/useOrganisation';
import { useSession } from '../../session/useSession';

export function MemberMenu({ member }: { member: MemberResponse }) {
  const { t } = useTranslation('team');
  const navigate = useNavigate();
  const organisation = useOrganisation();
  const isOwner = organisation.role === 'owner';
  const isCurrentUser = useSession().user.id === member.userId;
  const name = isolateText(getAccountName(member));
  const path = { organisation_id: organisation.id, user_id: member.userId };
  const role = member.role === 'owner' ? 'coordinator' : 'owner';
  const removalKey = isCurrentUser ? 'leave' : 'remove';

  const roleAction = createConfirmedAction({
    icon: ArrowLeftRight,
    title: t('changeRole.title', { name }),
    message: t(`roles.${role}.caption`),
    confirmLabel: t(`changeRole.${role}`),
    sendRequest: () => updateMember({ path, body: { role } }),
    invalidates: ['organisations'],
    successMessage: t('changeRole.done'),
  });
  const removalAction = createConfirmedAction({
    icon: isCurrentUser ? LogOut : UserRoundMinus,
    title: t(`${removalKey}.title`, { name }),
    message: t(`${removalKey}.message`),
    confirmLabel: t(`${removalKey}.action`),
    isDestructive: true,
    sendRequest: () => removeMember({ path }),
    invalidates: ['organisations'],
    successMessage: t(`${removalKey}.done`),
    onSuccess: isCurrentUser ? () => navigate('/') : undefined,
  });

  return (
    <ActionMenu
      itemName={getAccountName(member)}
      actions={[
        { ...roleAction, isHidden: !isOwner },
        { ...removalAction, isHidden: !isOwner && !isCurrentUser },
      ]}
    />
  );
}
