import { Group, Skeleton } from '@mantine/core';
import { useQuery } from '@tanstack/react-query';
import { CalendarDays } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { InfoRow } from '../../components/InfoRow';
import {
  getKind,
  type Opportunity,
} from '../../components/opportunities/opportunity';
import { OpportunityCell } from '../../components/opportunities/OpportunityCell';
import { PhaseTag } from '../../components/opportunities/PhaseTag';
import { QueryContent } from '../../components/QueryContent';
import { SectionCard } from '../../components/SectionCard';
import { useOrganisation } from '../../session/useOrganisation';
import { getOverviewQueries } from './overviewQueries';

const ROW_COUNT = 4;
const SKELETON = Array.from({ length: ROW_COUNT }, (_, index) => (
  <Skeleton key={index} h={37} />
));

function UpcomingRows({ opportunities }: { opportunities: Opportunity[] }) {
  const { t } = useTranslation('overview');
  const nextOpportunities = opportunities
    .filter(opportunity => opportunity.status !== 'cancelled')
    .sort(
      (first, second) => Date.parse(first.startAt) - Date.parse(second.startAt),
    )
    .slice(0, ROW_COUNT);

  if (nextOpportunities.length === 0) {
    return (
      <InfoRow
        icon={CalendarDays}
        title={t('upcoming.emptyTitle')}
        caption={t('upcoming.emptyMessage')}
      />
    );
  }
  return nextOpportunities.map(opportunity => (
    <Group key={opportunity.id} justify="space-between" wrap="nowrap">
      <OpportunityCell kind={getKind(opportunity)} opportunity={opportunity} />
      <PhaseTag opportunity={opportunity} />
    </Group>
  ));
}

export function UpcomingCard() {
  const { t } = useTranslation('overview');
  const queries = getOverviewQueries(useOrganisation().id);
  const listingsQuery = useQuery(queries.listings);
  const eventsQuery = useQuery(queries.events);

  return (
    <SectionCard title={t('upcoming.title')}>
      <QueryContent query={listingsQuery} skeleton={SKELETON}>
        {listings => (
          <QueryContent query={eventsQuery} skeleton={SKELETON}>
            {events => (
              <UpcomingRows
                opportunities={[...events.items, ...listings.items]}
              />
            )}
          </QueryContent>
        )}
      </QueryContent>
    </SectionCard>
  );
}
