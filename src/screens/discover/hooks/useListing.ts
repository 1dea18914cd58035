import type { QueryState } from '@damla/common/api/queryState';
import { useQuery } from '@tanstack/react-query';
import type {
  ListingDetailResponse,
  ListingResponse,
} from '../../../api/generated';
import { getListingOptions } from '../../../api/generated/@tanstack/react-query.gen';
import { useCachedListItem } from '../../../components/useCachedListItem';

export type Listing = ListingResponse & Partial<ListingDetailResponse>;

/** Until the detail arrives, and offline, `data` is the feed's copy of the listing. */
export function useListing(listingId: string): QueryState<Listing> {
  const query = useQuery(
    getListingOptions({ path: { listing_id: listingId } }),
  );
  const feedCopy = useCachedListItem<ListingResponse>(
    'listListings',
    listingId,
  );

  return query.data ? query : { ...query, ...feedCopy };
}
