import { v4 as createUuid } from 'uuid';
import {
  type BloodRequestDetail,
  createBloodRequest,
  updateBloodRequest,
} from '../../api/generated';
import type { RequestBody } from './requestSchema';

/**
 * Return the function that publishes one form. However often it is called, the
 * form has one open request, with the values of the last call.
 */
export function createRequestPublisher() {
  let id = createUuid();
  const sentBodies = new Set<string>();

  return async function publishRequest(
    body: RequestBody,
  ): Promise<BloodRequestDetail> {
    sentBodies.add(JSON.stringify(body));
    const { data: storedRequest } = await createBloodRequest({
      body: { ...body, id },
    });
    if (storedRequest.status === 'open' && sentBodies.size === 1) {
      return storedRequest;
    }

    // A known id returns the stored request, which may be an uncorrected attempt that timed out.
    const path = { request_id: storedRequest.id };
    if (storedRequest.status === 'open') {
      if (storedRequest.bloodType === body.bloodType) {
        return (await updateBloodRequest({ path, body })).data;
      }
      // The type cannot be edited, because it selects the donors who are alerted.
      await updateBloodRequest({ path, body: { status: 'cancelled' } });
    }
    id = createUuid();
    sentBodies.clear();
    return publishRequest(body);
  };
}
