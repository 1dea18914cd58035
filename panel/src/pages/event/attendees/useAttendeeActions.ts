import { isolateText } from '@damla/common/bidi';
import { useMutation } from '@tanstack/react-query';
import { Printer, Undo2, UserCheck, UserX } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import {
  type CheckinAttendee,
  checkInAttendee,
  declineCheckinRequest,
  undoCheckin,
} from '../../../api/generated';
import type { MenuAction } from '../../../components/ActionMenu';
import { createConfirmedAction } from '../../../components/confirmDialog';
import { showSuccessToast } from '../../../components/showToast';
import { useNameBadgeDownload } from '../badges/useNameBadgeDownload';

const AFFECTED_TAGS = ['attendees', 'events'];

export function useAttendeeActions(eventId: string, attendee: CheckinAttendee) {
  const { t } = useTranslation('eventDay');
  const badgeDownload = useNameBadgeDownload(eventId);
  const path = { event_id: eventId, registration_id: attendee.id };
  const name = isolateText(attendee.displayName);
  const checkinMutation = useMutation({
    mutationFn: () => checkInAttendee({ path }),
    meta: { invalidates: AFFECTED_TAGS },
    onSuccess: () => showSuccessToast(t('checkIn.done', { name })),
  });
  const declineMutation = useMutation({
    mutationFn: () => declineCheckinRequest({ path }),
    meta: { invalidates: AFFECTED_TAGS },
    onSuccess: () => showSuccessToast(t('request.declined')),
  });
  const checkIn = () => checkinMutation.mutate();

  const undoAction = createConfirmedAction({
    icon: Undo2,
    title: t('undo.title'),
    message: t('undo.message', { name }),
    confirmLabel: t('undo.action'),
    isDestructive: true,
    sendRequest: () => undoCheckin({ path }),
    invalidates: [...AFFECTED_TAGS, 'certificates'],
    successMessage: t('undo.done'),
  });
  const ticketHolderActions: MenuAction[] = [
    {
      label: t('checkIn.action'),
      icon: UserCheck,
      isHidden: attendee.checkedInAt !== null,
      onSelect: checkIn,
    },
    {
      label: t('request.decline'),
      icon: UserX,
      isHidden: attendee.checkinRequestedAt === null,
      onSelect: () => declineMutation.mutate(),
    },
    {
      label: t('badges.single'),
      icon: Printer,
      onSelect: () => badgeDownload.saveFile('name-badge.pdf', [attendee]),
    },
    { ...undoAction, isHidden: attendee.checkedInAt === null },
  ];

  return {
    checkIn,
    menuActions: attendee.status === 'registered' ? ticketHolderActions : [],
    isPending:
      checkinMutation.isPending ||
      declineMutation.isPending ||
      badgeDownload.isPending,
  };
}
