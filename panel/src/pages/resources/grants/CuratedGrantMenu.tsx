import { isolateText } from '@damla/common/bidi';
import { useDisclosure } from '@mantine/hooks';
import { Eye, EyeOff, Pencil } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import {
  type GrantResponse,
  restoreCuratedGrant,
  withdrawCuratedGrant,
} from '../../../api/generated';
import { ActionMenu } from '../../../components/ActionMenu';
import { createConfirmedAction } from '../../../components/confirmDialog';
import { GrantDialog } from './GrantDialog';

export function CuratedGrantMenu({ grant }: { grant: GrantResponse }) {
  const { t } = useTranslation('grants');
  const [isEditing, editDialog] = useDisclosure();
  const path = { curated_grant_id: grant.id };
  const { isWithdrawn } = grant;
  const actionName = isWithdrawn ? 'restore' : 'withdraw';
  const actions = [
    { label: t('form.edit'), icon: Pencil, onSelect: editDialog.open },
    createConfirmedAction({
      icon: isWithdrawn ? Eye : EyeOff,
      title: t(`${actionName}.title`, { name: isolateText(grant.title) }),
      message: t(`${actionName}.message`),
      confirmLabel: t(`${actionName}.action`),
      isDestructive: !isWithdrawn,
      sendRequest: () =>
        isWithdrawn
          ? restoreCuratedGrant({ path })
          : withdrawCuratedGrant({ path }),
      invalidates: ['grants'],
      successMessage: t(`${actionName}.done`),
    }),
  ];

  return (
    <>
      <ActionMenu itemName={grant.title} actions={actions} />
      {isEditing && <GrantDialog grant={grant} onClose={editDialog.close} />}
    </>
  );
}
