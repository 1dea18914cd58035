import type * as Api from '../../../src/api/generated';
import { PUBLIC_URL } from '../createServer';
import type { InMemoryServer } from '../inMemoryServer';
import { getById, getPage } from '../responses';

export function createCertificate(
  overrides: Partial<Api.CertificateResponse> = {},
): Api.CertificateResponse {
  return {
    id: '00000000-0000-4000-8000-0000000000c1',
    userId: '00000000-0000-4000-8000-000000000001',
    orgId: '00000000-0000-4000-8000-0000000000c2',
    sourceType: 'listing',
    sourceId: '00000000-0000-4000-8000-0000000000c3',
    holderName: 'Deniz Yıldız',
    issuerName: 'Blue Coast Society',
    title: 'Moda shore clean-up',
    startAt: '2027-01-16T07:00:00Z',
    endAt: '2027-01-16T10:00:00Z',
    timeZone: 'Europe/Istanbul',
    hours: 3,
    issuedAt: '2027-01-16T10:30:00Z',
    revoked: false,
    verifyCode: '8H3KQ7MX2D',
    verifyUrl: `${PUBLIC_URL}/verify/8H3KQ7MX2D`,
    ...overrides,
  };
}

export function addCertificateRoutes(
  server: InMemoryServer,
  certificates: Api.CertificateResponse[],
): void {
  server.on<Api.ListCertificatesData, Api.ListCertificatesResponse>(
    'GET',
    '/certificates',
    ({ query }) => getPage(certificates, query),
  );
  server.on<Api.GetCertificateData, Api.CertificateResponse>(
    'GET',
    '/certificates/{certificate_id}',
    ({ path }) => getById(certificates, path.certificate_id),
  );
  server.on<Api.DownloadCertificateData>(
    'GET',
    '/certificates/{certificate_id}/pdf',
    () => '%PDF',
  );
  server.on<Api.DownloadVolunteerRecordData>(
    'GET',
    '/volunteer-record',
    () => '%PDF',
  );
}
