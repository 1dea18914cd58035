import { Button, SimpleGrid } from '@mantine/core';
import { useQuery } from '@tanstack/react-query';
import { CalendarPlus, Plus } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import { PageHeader } from '../../components/PageHeader';
import { QueryContent } from '../../components/QueryContent';
import { StatisticsCard } from '../../components/StatisticsCard';
import { useFormatters } from '../../i18n/useFormatters';
import {
  getOrganisationPath,
  useOrganisation,
} from '../../session/useOrganisation';
import { AttentionCard } from './AttentionCard';
import { HistoryCharts } from './HistoryCharts';
import { getOverviewQueries } from './overviewQueries';
import { UpcomingCard } from './UpcomingCard';

const VOLUNTEERING_TOTALS = [
  'participantCount',
  'hours',
  'certificateCount',
  'openListingCount',
] as const;
const BRAND_TOTALS = [
  'donationCount',
  'productCount',
  'participantCount',
  'hours',
] as const;

export function OverviewPage() {
  const { t } = useTranslation(['overview', 'shell', 'opportunities']);
  const { formatCalendarDate } = useFormatters();
  const { id, type, timeZone } = useOrganisation();
  const overviewQuery = useQuery(getOverviewQueries(id).overview);
  const totalNames = type === 'brand' ? BRAND_TOTALS : VOLUNTEERING_TOTALS;

  return (
    <>
      <PageHeader
        title={t('shell:pages.overview')}
        description={formatCalendarDate(Date.now(), timeZone, 'long')}
        actions={
          <>
            <Button
              component={Link}
              to={getOrganisationPath(id, 'events/new')}
              variant="default"
              leftSection={<CalendarPlus />}
            >
              {t('opportunities:events.create')}
            </Button>
            <Button
              component={Link}
              to={getOrganisationPath(id, 'listings/new')}
              leftSection={<Plus />}
            >
              {t('opportunities:listings.create')}
            </Button>
          </>
        }
      />
      <QueryContent query={overviewQuery}>
        {overview => (
          <>
            <StatisticsCard
              statistics={totalNames.map(name => ({
                label: t(`totals.${name}`),
                value: overview.totals[name],
              }))}
            />
            <SimpleGrid cols={{ base: 1, lg: 2 }} spacing="lg">
              <AttentionCard attention={overview.attention} />
              <UpcomingCard />
            </SimpleGrid>
            <HistoryCharts history={overview.history} />
          </>
        )}
      </QueryContent>
    </>
  );
}
