import {
  type PaginatedQuery,
  usePaginatedQuery,
} from '@damla/common/api/usePaginatedQuery';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { EventResponse, RegistrationResponse } from '../../api/generated';
import {
  listEventsInfiniteOptions,
  listRegistrationsInfiniteOptions,
} from '../../api/generated/@tanstack/react-query.gen';
import { EmptyState } from '../../components/EmptyState';
import { SavedIllustration } from '../../components/illustrations/SavedIllustration';
import { TicketsIllustration } from '../../components/illustrations/TicketsIllustration';
import { PaginatedList } from '../../components/PaginatedList';
import { ScreenLayout } from '../../components/ScreenLayout';
import { SegmentedControl } from '../../components/SegmentedControl';
import { SAVED_EVENTS_QUERY } from '../../sync/savedItems';
import { getUpcomingTicketsOptions } from '../../sync/tickets';
import { EventCard } from './components/EventCard';
import { useFindEventsAction } from './hooks/useFindEventsAction';

const SEGMENTS = ['upcoming', 'past', 'saved', 'staffed'] as const;

type Segment = (typeof SEGMENTS)[number];
type ListItem = RegistrationResponse | EventResponse;

function renderItem(item: ListItem) {
  return <EventCard event={'event' in item ? item.event : item} />;
}

export function TicketListScreen() {
  const { t } = useTranslation('events');
  const findEventsAction = useFindEventsAction();
  const [segment, setSegment] = useState<Segment>('upcoming');
  // Every segment loads at once, so each is in the offline cache after one visit.
  const queries: Record<Segment, PaginatedQuery<ListItem>> = {
    upcoming: usePaginatedQuery(getUpcomingTicketsOptions()),
    past: usePaginatedQuery(
      listRegistrationsInfiniteOptions({ query: { ended: true } }),
    ),
    saved: usePaginatedQuery(
      listEventsInfiniteOptions({ query: SAVED_EVENTS_QUERY }),
    ),
    staffed: usePaginatedQuery({
      ...listEventsInfiniteOptions({ query: { relation: 'staffed' } }),
      meta: { isPersistedFirst: true },
    }),
  };
  const isStaff = queries.staffed.items.length > 0 || segment === 'staffed';
  const options = SEGMENTS.filter(value => value !== 'staffed' || isStaff).map(
    value => ({
      value,
      label: t(`tickets.${value}.label`),
    }),
  );

  return (
    <ScreenLayout title={t('tickets.title')}>
      <PaginatedList
        query={queries[segment]}
        renderItem={renderItem}
        header={
          <SegmentedControl
            options={options}
            value={segment}
            onChange={setSegment}
          />
        }
        emptyState={
          <EmptyState
            illustration={
              segment === 'saved' ? (
                <SavedIllustration />
              ) : (
                <TicketsIllustration />
              )
            }
            title={t(`tickets.${segment}.emptyTitle`)}
            message={t(`tickets.${segment}.emptyMessage`)}
            action={findEventsAction}
          />
        }
      />
    </ScreenLayout>
  );
}
