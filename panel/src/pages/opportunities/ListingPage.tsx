import { Anchor, Button } from '@mantine/core';
import { Link2, Pencil } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import { AnnouncementButton } from '../../components/announcements/AnnouncementButton';
import { ListingAnnouncementHistory } from '../../components/announcements/AnnouncementHistory';
import { CardRow } from '../../components/CardRow';
import { InfoRow } from '../../components/InfoRow';
import { DescriptionCard } from '../../components/opportunities/DescriptionCard';
import { DetailsCard } from '../../components/opportunities/DetailsCard';
import { OpportunityHeader } from '../../components/opportunities/OpportunityHeader';
import { useListingQuery } from '../../components/opportunities/useOpportunityQueries';
import { QueryContent } from '../../components/QueryContent';
import { StatisticsCard } from '../../components/StatisticsCard';
import { useOrganisationPath } from '../../session/useOrganisation';
import { ApplicantTable } from './applicants/ApplicantTable';

export function ListingPage() {
  const { t } = useTranslation(['opportunities', 'common']);
  const getPath = useOrganisationPath();

  return (
    <QueryContent query={useListingQuery()}>
      {listing => (
        <>
          <OpportunityHeader opportunity={listing}>
            {listing.status !== 'cancelled' && (
              <Button
                component={Link}
                to="edit"
                variant="default"
                visibleFrom="xs"
                leftSection={<Pencil />}
              >
                {t('edit')}
              </Button>
            )}
            <AnnouncementButton opportunity={listing} />
          </OpportunityHeader>
          <StatisticsCard
            statistics={[
              {
                label: t('common:applicationStatuses.pending'),
                value: listing.pendingCount,
              },
              {
                label: t('common:applicationStatuses.accepted'),
                value: listing.filled - listing.completedCount,
              },
              {
                label: t('common:applicationStatuses.completed'),
                value: listing.completedCount,
              },
              {
                label: t('listings.remaining'),
                value: listing.slots - listing.filled,
              },
            ]}
          />
          <ApplicantTable listingId={listing.id} />
          <CardRow>
            <DetailsCard opportunity={listing}>
              {listing.eventId && (
                <InfoRow
                  icon={Link2}
                  title={
                    <Anchor
                      component={Link}
                      to={getPath(`events/${listing.eventId}`)}
                    >
                      {t('listings.openEvent')}
                    </Anchor>
                  }
                  caption={t('fields.eventHint')}
                />
              )}
            </DetailsCard>
            <DescriptionCard opportunity={listing} />
          </CardRow>
          <ListingAnnouncementHistory listingId={listing.id} />
        </>
      )}
    </QueryContent>
  );
}
