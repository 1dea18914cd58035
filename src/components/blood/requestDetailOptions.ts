import { getBloodRequestOptions } from '../../api/generated/@tanstack/react-query.gen';

/** The detail can hold `contactPhone`, so it stays out of the unencrypted offline cache. */
export function getRequestDetailOptions(requestId: string) {
  return {
    ...getBloodRequestOptions({ path: { request_id: requestId } }),
    meta: { isPersisted: false },
  };
}
