import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useEvent } from '../../components/events/useEvent';
import type { ScreenProps } from '../../routes';
import { isCheckedIn } from '../../sync/checkin/scanStatus';
import { CheckedInResult } from './components/CheckedInResult';
import { RefusedResult } from './components/RefusedResult';
import { WaitingResult } from './components/WaitingResult';

/** Follows the registration live, since staff can confirm the user while this screen is open. */
export function CheckinResultScreen({
  route: { params: result },
  navigation,
}: ScreenProps<'CheckinResult'>) {
  const { t } = useTranslation(['checkin', 'components']);
  const { eventId, status } = result;
  const { data: event } = useEvent(eventId);
  const isEventTrusted =
    status !== 'checkin_token_invalid' && status !== 'other_event';
  const registration = isEventTrusted ? event?.registration : null;
  const closeAction = isEventTrusted
    ? {
        label: t('result.backToEvent'),
        onPress: () => navigation.popTo('EventDetail', { eventId }),
      }
    : { label: t('components:close'), onPress: navigation.goBack };
  const resultProps = { result, event, closeAction };
  const isRequested =
    Boolean(registration?.checkinRequestedAt) &&
    status !== 'pending' &&
    !isCheckedIn(result);

  // If staff decline the request, that is the result to display, not the scan's refusal.
  useEffect(() => {
    if (isRequested) {
      navigation.setParams({ status: 'requested' });
    }
  }, [isRequested, navigation]);

  if (isCheckedIn(result) || registration?.checkedInAt) {
    return <CheckedInResult {...resultProps} />;
  }
  if (status === 'pending') {
    return <WaitingResult {...resultProps} reason="pending" />;
  }
  if (isRequested) {
    return <WaitingResult {...resultProps} reason="requested" />;
  }
  return <RefusedResult {...resultProps} />;
}
