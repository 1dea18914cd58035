import type { ListingResponse, ListingSummary } from '../../api/generated';
import type { DirectionsDestination } from '../../services';

/** The fields that listings and events have in common. */
export type OpportunitySummary = Omit<ListingSummary, 'status'>;

export type Opportunity = OpportunitySummary &
  Pick<
    ListingResponse,
    'description' | 'language' | 'lat' | 'lon' | 'hasExactLocation'
  >;

/** Without an exact location, `lat` and `lon` are only the city centre. */
export function getDirectionsDestination({
  hasExactLocation,
  lat,
  lon,
  address,
  cityName,
}: Opportunity): DirectionsDestination {
  return hasExactLocation
    ? { lat, lon }
    : { address: `${address}, ${cityName}` };
}
