import type * as Api from '../../../src/api/generated';
import { PUBLIC_URL } from '../createServer';
import { HttpError, type InMemoryServer } from '../inMemoryServer';
import { getById, getPage } from '../responses';

export function createCommunity(
  overrides: Partial<Api.CommunityResponse> = {},
): Api.CommunityResponse {
  return {
    id: '00000000-0000-4000-8000-0000000000d1',
    name: 'Campus Volunteers',
    description: 'We meet every Thursday.',
    organisation: {
      id: '00000000-0000-4000-8000-0000000000d2',
      name: 'Student Union',
      type: 'club',
      logoUrl: null,
      verified: true,
    },
    memberCount: 28,
    joinCode: 'CAMP2345',
    inviteUrl: `${PUBLIC_URL}/share/invite/CAMP2345`,
    createdAt: '2026-09-01T09:00:00Z',
    ...overrides,
  };
}

export function addCommunityRoutes(
  server: InMemoryServer,
  communities: Api.CommunityResponse[],
): void {
  function getByCode(code: string): Api.CommunityResponse {
    const community = communities.find(({ joinCode }) => joinCode === code);
    if (!community) {
      throw new HttpError(404, 'join_code_invalid');
    }
    return community;
  }

  server.on<Api.ListCommunitiesData>('GET', '/communities', ({ query }) =>
    getPage(communities, query),
  );
  server.on<Api.GetCommunityData>(
    'GET',
    '/communities/{community_id}',
    ({ path }) => getById(communities, path.community_id),
  );
  server.on<Api.GetCommunityTotalsData, Api.CommunityTotals>(
    'GET',
    '/communities/{community_id}/totals',
    () => ({ points: 4820, hours: 212, monthPoints: 640 }),
  );
  server.on<Api.GetCommunityInviteData>(
    'GET',
    '/community-invites/{code}',
    ({ path }) => getByCode(path.code),
  );
  server.on<Api.JoinCommunityData>('POST', '/communities/join', ({ body }) =>
    getByCode(body.code),
  );
  server.on<Api.LeaveCommunityData>(
    'DELETE',
    '/communities/{community_id}/membership',
    () => undefined,
  );
}
