import { useQuery } from '@tanstack/react-query';
import { useParams } from 'react-router';
import {
  getManagedEventOptions,
  getManagedListingOptions,
} from '../../api/generated/@tanstack/react-query.gen';

interface RefetchOptions {
  refetchOnMount: 'always';
}

/** Query the listing of the URL's `:listingId`. */
export function useListingQuery(options?: RefetchOptions) {
  const { listingId = '' } = useParams();
  return useQuery({
    ...getManagedListingOptions({ path: { listing_id: listingId } }),
    ...options,
  });
}

/** Query the event of the URL's `:eventId`. */
export function useEventQuery(options?: RefetchOptions) {
  const { eventId = '' } = useParams();
  return useQuery({
    ...getManagedEventOptions({ path: { event_id: eventId } }),
    ...options,
  });
}
