import type * as Api from '../../../src/api/generated';
import type { InMemoryServer } from '../inMemoryServer';
import { getById, getPage } from '../responses';

export const ORGANISATION: Api.OrganisationSummary = {
  id: '00000000-0000-4000-8000-000000000100',
  name: 'Green Roots Association',
  type: 'ngo',
  logoUrl: null,
  verified: true,
};

export function createListing(
  overrides: Partial<Api.ListingDetailResponse> = {},
): Api.ListingDetailResponse {
  return {
    id: '00000000-0000-4000-8000-000000000200',
    orgId: ORGANISATION.id,
    organisation: ORGANISATION,
    title: 'Plant 500 oaks',
    description: 'Gloves and tools are on us.',
    language: 'en',
    category: 'environment',
    skills: ['gardening'],
    coverUrl: null,
    city: 'istanbul-tr',
    cityName: 'İstanbul',
    timeZone: 'Europe/Istanbul',
    address: 'Aydos Forest',
    lat: 40.95,
    lon: 29.23,
    hasExactLocation: true,
    startAt: '2100-01-16T06:30:00Z',
    endAt: '2100-01-16T10:30:00Z',
    hours: 4,
    points: 80,
    slots: 20,
    filled: 17,
    eventId: null,
    status: 'open',
    isSaved: false,
    application: null,
    applyRefusal: null,
    overlappingListing: null,
    shareUrl: 'https://damla.example.org/share/listing/1',
    ...overrides,
  };
}

export function createApplication(
  overrides: Partial<Api.ApplicationResponse> = {},
): Api.ApplicationResponse {
  const listing = createListing();
  return {
    id: '00000000-0000-4000-8000-000000000300',
    listingId: listing.id,
    listing,
    userId: '00000000-0000-4000-8000-000000000001',
    status: 'pending',
    message: '',
    createdAt: '2027-01-05T09:00:00Z',
    appliedAt: '2027-01-05T09:00:00Z',
    acceptedAt: null,
    rejectedAt: null,
    withdrawnAt: null,
    completedAt: null,
    certificateId: null,
    ...overrides,
  };
}

export function addListingRoutes(
  server: InMemoryServer,
  listings: Api.ListingDetailResponse[],
): void {
  server.on<Api.ListListingsData, Api.ListListingsResponse>(
    'GET',
    '/listings',
    ({ query }) =>
      getPage(
        listings.filter(({ isSaved }) => isSaved || !query.has('saved')),
        query,
      ),
  );
  server.on<Api.GetListingData, Api.GetListingResponse>(
    'GET',
    '/listings/{listing_id}',
    ({ path }) => getById(listings, path.listing_id),
  );
  server.on<Api.ApplyToListingData, Api.ApplyToListingResponse>(
    'POST',
    '/listings/{listing_id}/applications',
    () => createApplication(),
  );
}

export function addApplicationRoutes(
  server: InMemoryServer,
  applications: Api.ApplicationResponse[],
): void {
  server.on<Api.ListApplicationsData, Api.ListApplicationsResponse>(
    'GET',
    '/applications',
    ({ query }) => getPage(applications, query),
  );
  server.on<Api.GetApplicationData, Api.GetApplicationResponse>(
    'GET',
    '/applications/{application_id}',
    ({ path }) => getById(applications, path.application_id),
  );
  server.on<Api.WithdrawApplicationData, Api.WithdrawApplicationResponse>(
    'POST',
    '/applications/{application_id}/withdraw',
    () => createApplication({ status: 'withdrawn' }),
  );
}
