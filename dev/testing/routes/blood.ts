import moment from 'moment';
import { v4 as createUuid } from 'uuid';
import type * as Api from '../../../src/api/generated';
import { PUBLIC_URL } from '../createServer';
import type { InMemoryServer } from '../inMemoryServer';
import { getById, getPage } from '../responses';
import { ISTANBUL } from './cities';

export const CONTACT_PHONE = '+905012345678';

export function createBloodRequest(
  overrides: Partial<Api.BloodRequestDetail> = {},
): Api.BloodRequestDetail {
  const id = overrides.id ?? createUuid();
  return {
    id,
    creatorId: createUuid(),
    bloodType: 'A+',
    donorTypes: ['A+', 'A-', '0+', '0-'],
    units: 3,
    hospitalName: 'Marmara Shore Hospital',
    address: 'Rıhtım Cd. 14, Kadıköy',
    city: ISTANBUL.id,
    cityDetails: ISTANBUL,
    lat: ISTANBUL.lat,
    lon: ISTANBUL.lon,
    note: 'The blood centre is in block B.',
    neededBy: moment().add(3, 'hours').toISOString(),
    status: 'open',
    responderCount: 0,
    createdAt: moment().subtract(8, 'minutes').toISOString(),
    shareUrl: `${PUBLIC_URL}/share/blood-request/${id}`,
    isRemoved: false,
    isOwn: false,
    isMatch: true,
    hasResponded: false,
    contactPhone: null,
    ...overrides,
  };
}

export function createBloodResponse(
  requestId: string,
  displayName = 'Deniz Yıldız',
): Api.BloodResponseDetail {
  const now = moment().toISOString();
  return {
    id: createUuid(),
    requestId,
    userId: createUuid(),
    displayName,
    createdAt: now,
    offeredAt: now,
  };
}

/** The handlers read and update `requests` in place. */
export function addBloodRoutes(
  server: InMemoryServer,
  requests: Api.BloodRequestDetail[],
  responses: Api.BloodResponseDetail[] = [],
): void {
  const updateRequest = (
    id: string,
    changes: Partial<Api.BloodRequestDetail>,
  ) => Object.assign(getById(requests, id), changes);

  server.on<Api.GetBloodRequestData, Api.BloodRequestDetail>(
    'GET',
    '/blood-requests/{request_id}',
    ({ path }) => getById(requests, path.request_id),
  );
  server.on<Api.ListBloodRequestsData>('GET', '/blood-requests', ({ query }) =>
    getSummaryPage(
      requests.filter(request => request.status === 'open'),
      query,
    ),
  );
  server.on<Api.ListOwnBloodRequestsData>(
    'GET',
    '/blood-requests/own',
    ({ query }) =>
      getSummaryPage(
        requests.filter(request => request.isOwn),
        query,
      ),
  );
  server.on<Api.ListAnsweredBloodRequestsData>(
    'GET',
    '/blood-requests/answered',
    ({ query }) =>
      getSummaryPage(
        requests.filter(request => request.hasResponded),
        query,
      ),
  );
  server.on<Api.CreateBloodRequestData>(
    'POST',
    '/blood-requests',
    ({ body }) => {
      const storedRequest = requests.find(({ id }) => id === body.id);
      if (storedRequest) {
        return storedRequest;
      }
      const request = createBloodRequest({
        ...body,
        id: body.id ?? createUuid(),
        city: ISTANBUL.id,
        isOwn: true,
      });
      requests.push(request);
      return request;
    },
  );
  server.on<Api.UpdateBloodRequestData>(
    'PATCH',
    '/blood-requests/{request_id}',
    ({ path, body }) => updateRequest(path.request_id, body),
  );
  server.on<Api.ListBloodResponsesData>(
    'GET',
    '/blood-requests/{request_id}/responses',
    ({ query }) => getPage(responses, query),
  );
  server.on<Api.RespondToBloodRequestData>(
    'POST',
    '/blood-requests/{request_id}/responses',
    ({ path }) => {
      updateRequest(path.request_id, {
        hasResponded: true,
        responderCount: 1,
        contactPhone: CONTACT_PHONE,
      });
      return createBloodResponse(path.request_id);
    },
  );
  server.on<Api.WithdrawBloodResponseData>(
    'DELETE',
    '/blood-requests/{request_id}/responses/me',
    ({ path }) => {
      updateRequest(path.request_id, {
        hasResponded: false,
        responderCount: 0,
        contactPhone: null,
      });
    },
  );
}

/** Only a request's detail has `contactPhone`. */
function getSummaryPage(
  requests: Api.BloodRequestDetail[],
  query: URLSearchParams,
) {
  return getPage(
    requests.map(request => ({ ...request, contactPhone: undefined })),
    query,
  );
}
