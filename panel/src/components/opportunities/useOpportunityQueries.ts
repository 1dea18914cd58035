import { useQuery } from '@tanstack/react-query';
import { useParams } from 'react-router';
import {
  getManagedEventOptions,
  getManagedListingOptions,
} from '../../api/generated/@tanstack/react-query.gen';

/** Query the listing of the URL's `:listingId`. */
export function useListingQuery() {
  const { listingId = '' } = useParams();
  return useQuery(
    getManagedListingOptions({ path: { listing_id: listingId } }),
  );
}

/** Query the event of the URL's `:eventId`. */
export function useEventQuery() {
  const { eventId = '' } = useParams();
  return useQuery(getManagedEventOptions({ path: { event_id: eventId } }));
}
