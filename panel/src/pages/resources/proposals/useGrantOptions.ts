import { useQuery } from '@tanstack/react-query';
import type { GrantResponse } from '../../../api/generated';
import { listGrantsOptions } from '../../../api/generated/@tanstack/react-query.gen';
import { MAX_PAGE_SIZE } from '../../../api/limits';
import { useOrganisationParameter } from '../useOrganisationParameter';

/** Return `selectedGrant` and the grants in the organisation's tracker. */
export function useGrantOptions(
  selectedGrant?: GrantResponse | null,
): { value: string; label: string }[] {
  const { data } = useQuery(
    listGrantsOptions({
      path: useOrganisationParameter(),
      query: { scope: 'tracked', limit: MAX_PAGE_SIZE },
    }),
  );
  const otherGrants = (data?.items ?? []).filter(
    ({ id }) => id !== selectedGrant?.id,
  );
  const grants = selectedGrant ? [selectedGrant, ...otherGrants] : otherGrants;
  return grants.map(({ id, title }) => ({ value: id, label: title }));
}
