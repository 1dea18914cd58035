import type { Tone } from '@damla/common/palette';
import type { ApplicationStatus, ListingResponse } from '../../api/generated';

export const ACTIVE_STATUSES: ApplicationStatus[] = ['pending', 'accepted'];

export const STATUS_TONES: Record<ApplicationStatus, Tone> = {
  pending: 'warning',
  accepted: 'success',
  completed: 'brand',
  rejected: 'neutral',
  withdrawn: 'neutral',
};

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
