import type * as Api from '../../../src/api/generated';
import type { TestServer } from '../createServer';
import { getById, getPage } from '../responses';

export const TRACKED_URL = 'https://patika.example/?clickId=click-1';

export const NGO: Api.OrganisationResponse = {
  id: 'ngo-1',
  name: 'Open Book Foundation',
  type: 'ngo',
  logoUrl: null,
  verified: true,
  description: '',
  websiteUrl: null,
  city: 'istanbul-tr',
  cityName: 'İstanbul',
  createdAt: '2026-06-01T09:00:00Z',
};

export const BRAND: Api.BrandResponse = {
  id: 'brand-1',
  orgId: 'organisation-1',
  name: 'Patika',
  logoUrl: null,
  description: '',
  category: 'outdoor',
  trackingBaseUrl: 'https://patika.example/',
  currency: 'TRY',
  commissionRatePct: '8',
  sharePct: '50',
  donationRatePct: '4',
  maxDonationRatePct: '6',
  payoutTermDays: 30,
};

const BACKPACK: Api.ProductResponse = {
  id: 'backpack',
  brandId: BRAND.id,
  brand: BRAND,
  name: 'Trail backpack',
  price: '2400.00',
  currency: 'TRY',
  donationRatePct: '6',
  estimatedDonation: '144.00',
};

const TENT: Api.ProductResponse = {
  ...BACKPACK,
  id: 'tent',
  name: 'Tent',
  donationRatePct: '4',
  estimatedDonation: '96.00',
};

export function createDonation(
  overrides: Partial<Api.DonationDetailResponse> = {},
): Api.DonationDetailResponse {
  return {
    id: 'donation-1',
    userId: null,
    brandId: BRAND.id,
    ngoId: NGO.id,
    brand: BRAND,
    ngo: NGO,
    amount: '50.00',
    returnedAmount: '0',
    currency: 'TRY',
    status: 'confirmed',
    stage: 'confirmed',
    commission: '100',
    sharePct: '50',
    createdAt: '2027-01-01T09:00:00Z',
    reportDueAt: '2027-01-31T09:00:00Z',
    payoutDueAt: '2099-02-01T09:00:00Z',
    payoutSentAt: null,
    paidOutAt: null,
    entries: [
      { type: 'sale', amount: '50.00', createdAt: '2027-01-02T09:00:00Z' },
    ],
    ...overrides,
  };
}

export function addGivingRoutes(
  server: TestServer,
  donations: Api.DonationDetailResponse[] = [],
  totals: Api.DonationTotals[] = [],
): void {
  server.on<Api.ListNgosData, Api.ListNgosResponse>(
    'GET',
    '/ngos',
    ({ query }) => getPage([NGO], query),
  );
  server.on<Api.ChooseNgoData>('PUT', '/me/ngo', ({ body }) => {
    server.user.chosenNgoId = body.ngoId;
  });
  server.on<Api.ListBrandsData, Api.ListBrandsResponse>(
    'GET',
    '/brands',
    ({ query }) => getPage([BRAND], query),
  );
  server.on<Api.GetBrandData, Api.BrandResponse>(
    'GET',
    '/brands/{brand_id}',
    ({ path }) => getById([BRAND], path.brand_id),
  );
  server.on<Api.ListProductsData, Api.ListProductsResponse>(
    'GET',
    '/products',
    ({ query }) => getPage([BACKPACK, TENT], query),
  );
  server.on<Api.CreateClickData, Api.ClickResponse>(
    'POST',
    '/brands/{brand_id}/clicks',
    () => ({ clickId: 'click-1', url: TRACKED_URL }),
  );
  server.on<Api.ListDonationsData, Api.ListDonationsResponse>(
    'GET',
    '/donations',
    ({ query }) => getPage(donations, query),
  );
  server.on<Api.GetDonationData, Api.DonationDetailResponse>(
    'GET',
    '/donations/{donation_id}',
    ({ path }) => getById(donations, path.donation_id),
  );
  server.on<Api.GetGivingSummaryData, Api.GivingSummaryResponse>(
    'GET',
    '/donations/summary',
    () => ({
      ngo: server.user.chosenNgoId ? NGO : null,
      pendingCount: 0,
      totals,
    }),
  );
}
