import { toApiError } from '@damla/common/api/ApiError';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import {
  getManagedBrand,
  type ManagedBrandResponse,
} from '../../api/generated';
import { getManagedBrandQueryKey } from '../../api/generated/@tanstack/react-query.gen';
import { useOrganisationParameter } from '../../session/useOrganisation';

/** The organisation's brand settings, which are null until an owner first saves them. */
export function useBrand(): UseQueryResult<ManagedBrandResponse | null> {
  const path = useOrganisationParameter();
  return useQuery({
    queryKey: getManagedBrandQueryKey({ path }),
    async queryFn({ signal }) {
      try {
        return (await getManagedBrand({ path, signal })).data;
      } catch (error) {
        if (toApiError(error).status === 404) {
          return null;
        }
        throw error;
      }
    },
  });
}
