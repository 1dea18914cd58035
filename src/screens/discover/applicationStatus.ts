import type {
  ApplicationStatus,
  ListingResponse,
  ListingStatus,
} from '../../api/generated';

export const ACTIVE_STATUSES: ApplicationStatus[] = ['pending', 'accepted'];

export function canWithdraw(
  status: ApplicationStatus,
  listingStatus: ListingStatus,
): boolean {
  return ACTIVE_STATUSES.includes(status) && listingStatus !== 'cancelled';
}

/** Return the user's application, unless it was withdrawn and they may apply again. */
export function getCurrentApplication({
  application,
}: ListingResponse): ListingResponse['application'] {
  return application?.status === 'withdrawn' ? null : application;
}
