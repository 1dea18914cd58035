import type { ApplicationStatus, ListingResponse } from '../../api/generated';

export const ACTIVE_STATUSES: ApplicationStatus[] = ['pending', 'accepted'];

export function canWithdraw({
  status,
}: {
  status: ApplicationStatus;
}): boolean {
  return ACTIVE_STATUSES.includes(status);
}

/** Return the user's application, unless it was withdrawn and they may apply again. */
export function getCurrentApplication({
  application,
}: ListingResponse): ListingResponse['application'] {
  return application?.status === 'withdrawn' ? null : application;
}
