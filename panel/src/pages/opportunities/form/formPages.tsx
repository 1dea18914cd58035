import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import type { Opportunity } from '../../../components/opportunities/opportunity';
import {
  useEventQuery,
  useListingQuery,
} from '../../../components/opportunities/useOpportunityQueries';
import { QueryContent } from '../../../components/QueryContent';
import { CreateForm } from './CreateForm';
import { EditForm } from './EditForm';

const REFETCH_OPTIONS = { refetchOnMount: 'always' } as const;

/** Ignores cached data: a form reads its values once, and outdated ones would revert a colleague's changes. */
function CurrentContent({
  query,
  children,
}: {
  query: UseQueryResult<Opportunity>;
  children: (opportunity: Opportunity) => ReactNode;
}) {
  const data = query.isFetchedAfterMount ? query.data : undefined;
  return <QueryContent query={{ ...query, data }}>{children}</QueryContent>;
}

export function NewListingPage() {
  return <CreateForm kind="listings" />;
}

export function DuplicateListingPage() {
  return (
    <CurrentContent query={useListingQuery(REFETCH_OPTIONS)}>
      {listing => <CreateForm kind="listings" template={listing} />}
    </CurrentContent>
  );
}

export function EditListingPage() {
  return (
    <CurrentContent query={useListingQuery(REFETCH_OPTIONS)}>
      {listing => <EditForm opportunity={listing} />}
    </CurrentContent>
  );
}

export function NewEventPage() {
  return <CreateForm kind="events" />;
}

export function DuplicateEventPage() {
  return (
    <CurrentContent query={useEventQuery(REFETCH_OPTIONS)}>
      {event => <CreateForm kind="events" template={event} />}
    </CurrentContent>
  );
}

export function EditEventPage() {
  return (
    <CurrentContent query={useEventQuery(REFETCH_OPTIONS)}>
      {event => <EditForm opportunity={event} />}
    </CurrentContent>
  );
}
