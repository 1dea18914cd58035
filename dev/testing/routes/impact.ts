import type * as Api from '../../../src/api/generated';
import type { InMemoryServer } from '../inMemoryServer';
import { getPage } from '../responses';

export function createBadge(
  code: Api.BadgeCode,
  overrides: Partial<Api.BadgeResponse> = {},
): Api.BadgeResponse {
  return {
    code,
    id: null,
    userId: '00000000-0000-4000-8000-000000000001',
    earnedAt: null,
    isNew: false,
    progress: 0,
    target: 1,
    ...overrides,
  };
}

export function createEarnedBadge(
  code: Api.BadgeCode,
  overrides: Partial<Api.BadgeResponse> = {},
): Api.BadgeResponse {
  return createBadge(code, {
    id: '00000000-0000-4000-8000-0000000000b1',
    earnedAt: '2027-01-04T10:00:00Z',
    progress: 1,
    ...overrides,
  });
}

export function createRecap(
  overrides: Partial<Api.RecapResponse> = {},
): Api.RecapResponse {
  return {
    period: '2026-12',
    activityCount: 3,
    hours: 11,
    points: 180,
    previousPoints: 60,
    activeDayCount: 1,
    bestStreakDays: 1,
    intervals: [{ startDate: '2026-12-01', activityCount: 3, hours: 11 }],
    activityCounts: [{ type: 'check_in', activityCount: 3 }],
    categories: [{ category: 'environment', hours: 11 }],
    topOrganisation: { name: 'Blue Coast Society', hours: 8 },
    badgeCodes: ['first_step'],
    ...overrides,
  };
}

interface ImpactFixtures {
  overview?: Partial<Api.ImpactOverview>;
  badges?: Api.BadgeResponse[];
  recaps?: Api.RecapResponse[];
  awards?: Api.AwardResponse[];
  cities?: Api.ImpactCity[];
  places?: Api.ImpactPlace[];
}

export function addImpactRoutes(
  server: InMemoryServer,
  {
    overview,
    badges = [],
    recaps = [],
    awards = [],
    cities = [],
    places = [],
  }: ImpactFixtures = {},
): void {
  server.on<Api.GetImpactOverviewData, Api.ImpactOverview>(
    'GET',
    '/impact',
    () => ({
      points: 0,
      hours: 0,
      streakDays: 0,
      bestStreakDays: 0,
      week: [],
      standing: null,
      latestRecap: null,
      placeCount: 0,
      ...overview,
    }),
  );
  server.on<Api.ListBadgesData>('GET', '/badges', ({ query }) =>
    getPage(badges, query),
  );
  server.on<Api.MarkBadgeCelebratedData>(
    'POST',
    '/badges/{code}/celebration',
    ({ path }) => {
      badges = badges.map(badge =>
        badge.code === path.code ? { ...badge, isNew: false } : badge,
      );
    },
  );
  server.on<Api.ListRecapsData>('GET', '/recaps', ({ query }) =>
    getPage(recaps, query),
  );
  server.on<Api.GetRecapData>('GET', '/recaps/{period}', ({ path }) =>
    recaps.find(recap => recap.period === path.period),
  );
  server.on<Api.ListAwardsData>('GET', '/impact/awards', ({ query }) =>
    getPage(awards, query),
  );
  server.on<Api.ListImpactCitiesData>('GET', '/impact/cities', ({ query }) =>
    getPage(cities, query),
  );
  server.on<Api.ListImpactPlacesData>('GET', '/impact/places', ({ query }) =>
    getPage(places, query),
  );
}
