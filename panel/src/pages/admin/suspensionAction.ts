import { isolateText } from '@damla/common/bidi';
import type { TFunction } from 'i18next';
import { UserRoundCheck, UserRoundX } from 'lucide-react';
import { reinstateUser, suspendUser } from '../../api/generated';
import type { MenuAction } from '../../components/ActionMenu';
import { createConfirmedAction } from '../../components/confirmDialog';

interface Account {
  id: string;
  name: string;
  isSuspended: boolean;
}

/** The action that suspends the account, or reinstates it if it is suspended. */
export function createSuspensionAction(
  { id, name, isSuspended }: Account,
  t: TFunction<'admin'>,
): MenuAction {
  const actionKey = isSuspended ? 'reinstate' : 'suspend';
  const sendSuspension = isSuspended ? reinstateUser : suspendUser;

  return createConfirmedAction({
    icon: isSuspended ? UserRoundCheck : UserRoundX,
    title: t(`${actionKey}.title`, { name: isolateText(name) }),
    message: t(`${actionKey}.message`),
    confirmLabel: t(`${actionKey}.action`),
    isDestructive: !isSuspended,
    sendRequest: () => sendSuspension({ path: { user_id: id } }),
    invalidates: ['users', 'reports'],
    successMessage: t(`${actionKey}.done`),
  });
}
