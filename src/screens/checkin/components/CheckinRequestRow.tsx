import { useMutation } from '@tanstack/react-query';
import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import type { CheckinAttendee } from '../../../api/generated';
import { declineCheckinRequestMutation } from '../../../api/generated/@tanstack/react-query.gen';
import { ActionButton } from '../../../components/ActionButton';
import { IconButton } from '../../../components/IconButton';
import { ListRow } from '../../../components/ListRow';
import { showToast } from '../../../components/showToast';
import { useFormatters } from '../../../i18n/useFormatters';
import { useIsNarrowLayout } from '../../../theme/useIsNarrowLayout';
import { useManualCheckin } from '../hooks/useManualCheckin';

interface CheckinRequestRowProps {
  eventId: string;
  attendee: CheckinAttendee;
}

export function CheckinRequestRow({
  eventId,
  attendee,
}: CheckinRequestRowProps) {
  const { t } = useTranslation('staff');
  const { formatElapsedTime } = useFormatters();
  const isNarrow = useIsNarrowLayout();
  const checkInAttendee = useManualCheckin(eventId);
  const { id, displayName: name, checkinRequestedAt } = attendee;
  const decline = useMutation({
    ...declineCheckinRequestMutation(),
    meta: { invalidates: ['attendees'] },
    onSuccess: () =>
      showToast({
        tone: 'neutral',
        title: t('requests.declined'),
        message: name,
      }),
  });

  const confirmName = t('requests.confirmName', { name });
  const confirmRequest = () => checkInAttendee(attendee);

  return (
    <ListRow
      title={name}
      subtitle={
        checkinRequestedAt ? formatElapsedTime(checkinRequestedAt) : undefined
      }
      trailing={
        <>
          {isNarrow ? (
            <IconButton
              icon={Check}
              label={confirmName}
              variant="tinted"
              onPress={confirmRequest}
            />
          ) : (
            <ActionButton
              label={t('requests.confirm')}
              aria-label={confirmName}
              variant="tinted"
              size="small"
              onPress={confirmRequest}
            />
          )}
          <IconButton
            icon={X}
            label={t('requests.declineName', { name })}
            color="caption"
            disabled={decline.isPending}
            onPress={() =>
              decline.mutate({
                path: { event_id: eventId, registration_id: id },
              })
            }
          />
        </>
      }
    />
  );
}
