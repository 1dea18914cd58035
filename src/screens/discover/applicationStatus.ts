import type {
  ApplicationStatus,
  ListingResponse,
  ListingStatus,
  ListingSummary,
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

export function hasListingEnded({ endAt }: ListingSummary): boolean {
  return Date.parse(endAt) <= Date.now();
}

/** Return the key of the sentence that explains `status`. An active application outlasts its listing. */
export function getExplanationKey(
  status: ApplicationStatus,
  listing: ListingSummary,
) {
  return (status === 'pending' || status === 'accepted') &&
    hasListingEnded(listing)
    ? (`application.explanationsAfterEnd.${status}` as const)
    : (`application.explanations.${status}` as const);
}
