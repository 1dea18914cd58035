import type { BloodRequestSummary } from '../../api/generated';
import { useCurrentUser } from '../../auth/useCurrentUser';

/** False for a user of unknown type, who may well be a match. */
export function useIsIncompatible(request: BloodRequestSummary): boolean {
  return useCurrentUser().bloodType !== 'unknown' && !request.isMatch;
}
