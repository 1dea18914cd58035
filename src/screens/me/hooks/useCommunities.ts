import { useQuery } from '@tanstack/react-query';
import type { CommunityResponse } from '../../../api/generated';
import { listCommunitiesOptions } from '../../../api/generated/@tanstack/react-query.gen';

/** Return the user's communities in the order of joining. They always fit one page. */
export function useCommunities(): CommunityResponse[] {
  return useQuery(listCommunitiesOptions()).data?.items ?? [];
}
