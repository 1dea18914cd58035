import {
  type PaginatedQuery,
  usePaginatedQuery,
} from '@damla/common/api/usePaginatedQuery';
import { Text } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import type { AnnouncementResponse } from '../../api/generated';
import {
  listEventAnnouncementsInfiniteOptions,
  listListingAnnouncementsInfiniteOptions,
} from '../../api/generated/@tanstack/react-query.gen';
import { useFormatters } from '../../i18n/useFormatters';
import { PaginatedRows } from '../PaginatedRows';
import { SectionCard } from '../SectionCard';
import { UserText } from '../UserText';

function HistoryCard({
  query,
}: {
  query: PaginatedQuery<AnnouncementResponse>;
}) {
  const { t } = useTranslation('announcements');
  const { formatDateTime } = useFormatters();

  return (
    <SectionCard title={t('history')}>
      <PaginatedRows
        query={query}
        emptyState={<Text c="dimmed">{t('emptyHistory')}</Text>}
      >
        {({ body, groups, recipientCount, createdAt }) => (
          <div>
            <Text fw={500}>{t('sentTo', { count: recipientCount })}</Text>
            <Text size="xs" c="dimmed" mb={4}>
              {[
                formatDateTime(createdAt),
                ...groups.map(group => t(`groups.${group}`)),
              ].join(' · ')}
            </Text>
            <UserText text={body} collapsedLineCount={3} />
          </div>
        )}
      </PaginatedRows>
    </SectionCard>
  );
}

export function EventAnnouncementHistory({ eventId }: { eventId: string }) {
  const query = usePaginatedQuery(
    listEventAnnouncementsInfiniteOptions({ path: { event_id: eventId } }),
  );
  return <HistoryCard query={query} />;
}

export function ListingAnnouncementHistory({
  listingId,
}: {
  listingId: string;
}) {
  const query = usePaginatedQuery(
    listListingAnnouncementsInfiniteOptions({
      path: { listing_id: listingId },
    }),
  );
  return <HistoryCard query={query} />;
}
