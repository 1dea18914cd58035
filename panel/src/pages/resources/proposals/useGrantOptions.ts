import type { GrantResponse } from '../../../api/generated';
import { useTrackedGrantsQuery } from '../grants/useTrackedGrantsQuery';

/** Return `selectedGrant` and the grants in the organisation's tracker. */
export function useGrantOptions(
  selectedGrant?: GrantResponse | null,
): { value: string; label: string }[] {
  const { data: trackedGrants = [] } = useTrackedGrantsQuery();
  const otherGrants = trackedGrants.filter(
    ({ id }) => id !== selectedGrant?.id,
  );
  const grants = selectedGrant ? [selectedGrant, ...otherGrants] : otherGrants;
  return grants.map(({ id, title }) => ({ value: id, label: title }));
}
