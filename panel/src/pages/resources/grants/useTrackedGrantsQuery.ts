import { useQuery } from '@tanstack/react-query';
import { fetchAllPages } from '../../../api/fetchAllPages';
import { listGrants } from '../../../api/generated';
import { listGrantsQueryKey } from '../../../api/generated/@tanstack/react-query.gen';
import { useOrganisationParameter } from '../../../session/useOrganisation';

export function useTrackedGrantsQuery() {
  const path = useOrganisationParameter();
  return useQuery({
    queryKey: [...listGrantsQueryKey({ path }), 'tracked'],
    queryFn: ({ signal }) =>
      fetchAllPages(pageQuery =>
        listGrants({ path, query: { ...pageQuery, scope: 'tracked' }, signal }),
      ),
  });
}
