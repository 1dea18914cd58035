import UserCheck from 'lucide-react-native/icons/user-check';
import { useTranslation } from 'react-i18next';
import type { EventResponse } from '../../api/generated';
import { ActionButton, type ActionButtonProps } from '../ActionButton';
import { canRequestCheckin } from './canRequestCheckin';
import { useCheckinRequest } from './useCheckinRequest';

interface RequestCheckinButtonProps extends Pick<
  ActionButtonProps,
  'variant' | 'size'
> {
  event: EventResponse;
}

/** Renders nothing unless staff could confirm the user for `event` now. */
export function RequestCheckinButton({
  event,
  ...buttonProps
}: RequestCheckinButtonProps) {
  const { t } = useTranslation('checkin');
  const checkinRequest = useCheckinRequest();
  const ticketCode = event.registration?.ticketCode;
  if (!ticketCode || !canRequestCheckin(event)) {
    return null;
  }

  return (
    <ActionButton
      {...buttonProps}
      label={t('request.action')}
      icon={UserCheck}
      isLoading={checkinRequest.isPending}
      requiresNetwork
      onPress={() => checkinRequest.mutate({ body: { ticketCode } })}
    />
  );
}
