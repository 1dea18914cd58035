import { useTranslation } from 'react-i18next';
import type { ManagedEventResponse } from '../../api/generated';
import { StatisticsCard } from '../../components/StatisticsCard';

export function EventStatistics({ event }: { event: ManagedEventResponse }) {
  const { t } = useTranslation(['eventDay', 'opportunities', 'common']);
  const { registeredCount, checkedInCount, waitlistedCount } = event;

  return (
    <StatisticsCard
      statistics={[
        {
          label: t('registered'),
          value: registeredCount,
        },
        { label: t('attendees.groups.checkedIn'), value: checkedInCount },
        {
          label: t('common:registrationStatuses.waitlisted'),
          value: waitlistedCount,
        },
        checkedInCount > 0
          ? {
              label: t('volunteerHours'),
              value: checkedInCount * Number(event.hours),
            }
          : {
              label: t('opportunities:events.remaining'),
              value: event.freeSeatCount,
            },
      ]}
    />
  );
}
