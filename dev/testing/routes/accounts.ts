import type * as Api from '../../../src/api/generated';
import type { InMemoryServer } from '../inMemoryServer';
import { getById } from '../responses';
import { CITIES, ISTANBUL } from './cities';

export const SESSION_TOKEN = 'test-session-token';

export function createUser(
  overrides: Partial<Api.UserResponse> = {},
): Api.UserResponse {
  return {
    id: '00000000-0000-4000-8000-000000000001',
    email: 'deniz@example.org',
    displayName: 'Deniz Yıldız',
    city: ISTANBUL.id,
    cityDetails: ISTANBUL,
    skills: ['gardening', 'teaching'],
    locale: 'en',
    bloodType: '0-',
    bloodTypeSource: 'manual',
    healthConsent: false,
    chosenNgoId: null,
    points: 0,
    hours: 0,
    communityIds: [],
    showOnLeaderboards: true,
    certificateCount: 0,
    streakDays: 0,
    lastActiveDate: null,
    pushToken: null,
    isAdmin: false,
    createdAt: '2027-01-01T09:00:00Z',
    ...overrides,
  };
}

/** A user who has not been through onboarding. */
export function createNewUser(): Api.UserResponse {
  return createUser({
    displayName: '',
    city: null,
    cityDetails: null,
    skills: [],
    bloodType: 'unknown',
  });
}

/** Every credential is accepted; use `respondWithError` for a refusal. */
export function addSignInRoutes(server: InMemoryServer): void {
  const createSession = () => ({ sessionToken: SESSION_TOKEN });

  server.on<Api.RequestSignInMailData>('POST', '/auth/email', () => null);
  server.on<Api.VerifySignInData, Api.VerifySignInResponse>(
    'POST',
    '/auth/verify',
    createSession,
  );
  server.on<Api.CreateOauthNonceData, Api.CreateOauthNonceResponse>(
    'POST',
    '/auth/nonce',
    () => ({ nonce: 'test-nonce' }),
  );
  server.on<Api.SignInWithOauthData, Api.SignInWithOauthResponse>(
    'POST',
    '/auth/oauth',
    createSession,
  );
  server.on<Api.SignOutData>('DELETE', '/auth/session', () => null);
}

/** The handlers read and update `user` in place. */
export function addProfileRoutes(
  server: InMemoryServer,
  user: Api.UserResponse,
): void {
  server.on<Api.GetMeData, Api.UserResponse>('GET', '/me', () => user);
  server.on<Api.UpdateMeData, Api.UserResponse>('PATCH', '/me', ({ body }) =>
    Object.assign(user, body, {
      cityDetails: body.city ? getById(CITIES, body.city) : user.cityDetails,
    }),
  );
  server.on<Api.SetBloodTypeData, Api.UserResponse>(
    'PUT',
    '/me/blood-type',
    ({ body }) =>
      Object.assign(user, {
        bloodType: body.bloodType,
        bloodTypeSource: body.source,
      }),
  );
  server.on<Api.SetPushTokenData>('PUT', '/me/push-token', ({ body }) => {
    user.pushToken = body.pushToken;
  });
}
