import type { QueryState } from '@damla/common/api/queryState';
import { useQuery } from '@tanstack/react-query';
import type {
  BloodRequestDetail,
  BloodRequestSummary,
} from '../../../api/generated';
import { getCurrentStatus } from '../../../components/blood/deadline';
import { getRequestDetailOptions } from '../../../components/blood/requestDetailOptions';
import { useCachedListItem } from '../../../components/useCachedListItem';
import { useCurrentTime } from '../../../utils/useCurrentTime';

export type BloodRequest = BloodRequestSummary & Partial<BloodRequestDetail>;

/** Until the detail arrives, and offline, `data` is a list's copy. Its status expires on time. */
export function useBloodRequest(requestId: string): QueryState<BloodRequest> {
  const now = useCurrentTime();
  const query = useQuery(getRequestDetailOptions(requestId));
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
