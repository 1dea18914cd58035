import { Check } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import type { CheckinAttendee } from '../../../api/generated';
import { StatusTag } from '../../../components/StatusTag';
import { useFormatters } from '../../../i18n/useFormatters';

export function AttendeeTag({
  attendee,
  timeZone,
}: {
  attendee: CheckinAttendee;
  timeZone: string;
}) {
  const { t } = useTranslation(['eventDay', 'common']);
  const { formatTimeOfDay } = useFormatters();
  const { status, checkedInAt, method } = attendee;

  if (checkedInAt && method) {
    return (
      <StatusTag tone="success" icon={Check}>
        {formatTimeOfDay(checkedInAt, timeZone)} ·{' '}
        {t(`common:checkinMethods.${method}`)}
      </StatusTag>
    );
  }
  return status === 'waitlisted' ? (
    <StatusTag tone="warning">
      {t('common:registrationStatuses.waitlisted')}
    </StatusTag>
  ) : (
    <StatusTag>{t('attendees.notArrived')}</StatusTag>
  );
}
