import type { QueryState } from '@damla/common/api/queryState';
import { useQuery } from '@tanstack/react-query';
import type {
  BloodRequestDetail,
  BloodRequestSummary,
} from '../../../api/generated';
import { getBloodRequestOptions } from '../../../api/generated/@tanstack/react-query.gen';
import { getCurrentStatus } from '../../../components/blood/deadline';
import { useCachedListItem } from '../../../components/useCachedListItem';
import { useCurrentTime } from '../../../utils/useCurrentTime';

export type BloodRequest = BloodRequestSummary & Partial<BloodRequestDetail>;

/** Until the detail arrives, and offline, `data` is a list's copy. Its status expires on time. */
export function useBloodRequest(requestId: string): QueryState<BloodRequest> {
  const now = useCurrentTime();
  const query = useQuery(
    getBloodRequestOptions({ path: { request_id: requestId } }),
  );
  const listCopy = [
    useCachedListItem<BloodRequest>('listBloodRequests', requestId),
    useCachedListItem<BloodRequest>('listOwnBloodRequests', requestId),
    useCachedListItem<BloodRequest>('listAnsweredBloodRequests', requestId),
  ].find(Boolean);

  const { data, ...state } = query.data ? query : { ...query, ...listCopy };
  return {
    ...state,
    data: data && { ...data, status: getCurrentStatus(data, now) },
  };
}
