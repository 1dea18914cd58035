import {
  useEventQuery,
  useListingQuery,
} from '../../../components/opportunities/useOpportunityQueries';
import { QueryContent } from '../../../components/QueryContent';
import { CreateForm } from './CreateForm';
import { EditForm } from './EditForm';

export function NewListingPage() {
  return <CreateForm kind="listings" />;
}

export function DuplicateListingPage() {
  return (
    <QueryContent query={useListingQuery()}>
      {listing => <CreateForm kind="listings" template={listing} />}
    </QueryContent>
  );
}

export function EditListingPage() {
  return (
    <QueryContent query={useListingQuery()}>
      {listing => <EditForm opportunity={listing} />}
    </QueryContent>
  );
}

export function NewEventPage() {
  return <CreateForm kind="events" />;
}

export function DuplicateEventPage() {
  return (
    <QueryContent query={useEventQuery()}>
      {event => <CreateForm kind="events" template={event} />}
    </QueryContent>
  );
}

export function EditEventPage() {
  return (
    <QueryContent query={useEventQuery()}>
      {event => <EditForm opportunity={event} />}
    </QueryContent>
  );
}
