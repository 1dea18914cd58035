import { useTranslation } from 'react-i18next';
import { DescriptionCard } from '../../components/opportunities/DescriptionCard';
import { DetailsCard } from '../../components/opportunities/DetailsCard';
import { OpportunityHeader } from '../../components/opportunities/OpportunityHeader';
import { useEventQuery } from '../../components/opportunities/useOpportunityQueries';
import { QueryContent } from '../../components/QueryContent';
import { SplitLayout } from '../../components/SplitLayout';
import { StatisticsCard } from '../../components/StatisticsCard';

export function EventPage() {
  const { t } = useTranslation(['opportunities', 'common']);

  return (
    <QueryContent query={useEventQuery()}>
      {event => (
        <>
          <OpportunityHeader opportunity={event} />
          <StatisticsCard
            statistics={[
              {
                label: t('common:registrationStatuses.registered'),
                value: event.registeredCount,
              },
              { label: t('events.checkedIn'), value: event.checkedInCount },
              {
                label: t('common:registrationStatuses.waitlisted'),
                value: event.waitlistedCount,
              },
              { label: t('events.remaining'), value: event.freeSeatCount },
            ]}
          />
          <SplitLayout aside={<DetailsCard opportunity={event} />}>
            <DescriptionCard opportunity={event} />
          </SplitLayout>
        </>
      )}
    </QueryContent>
  );
}
