import { v4 as createUuid } from 'uuid';
import type * as Api from '../../../src/api/generated';
import type { InMemoryServer } from '../inMemoryServer';
import { getPage } from '../responses';
import { ISTANBUL } from './cities';

const DEFAULT_PAUSED_UNTIL = '2027-05-08T09:00:00Z';

export function createNotification(
  overrides: Partial<Api.InboxItem> = {},
): Api.InboxItem {
  return {
    id: createUuid(),
    type: 'application_accepted',
    itemType: 'listing',
    itemId: createUuid(),
    createdAt: new Date().toISOString(),
    title: 'Moda shore clean-up',
    organisationName: 'Blue Coast Society',
    body: null,
    code: null,
    count: null,
    bloodAlert: null,
    isRead: false,
    ...overrides,
  };
}

export function createBloodAlert(
  details: Partial<Api.BloodAlertDetails> = {},
): Api.InboxItem {
  return createNotification({
    type: 'blood_request_created',
    itemType: 'blood_request',
    title: 'Marmara Shore Hospital',
    organisationName: null,
    code: 'A+',
    count: 3,
    bloodAlert: {
      city: ISTANBUL.id,
      cityName: ISTANBUL.name,
      localizedCityNames: { ar: 'إسطنبول', fa: 'استانبول', ru: 'Стамбул' },
      timeZone: ISTANBUL.timeZone,
      neededBy: '2027-03-10T15:00:00Z',
      ...details,
    },
  });
}

/** Marking any item as read marks all of `items`, in place. */
export function addInboxRoutes(
  server: InMemoryServer,
  items: Api.InboxItem[] = [],
): void {
  const getUnreadItems = () => items.filter(item => !item.isRead);

  server.on<Api.ListNotificationsData, Api.ListNotificationsResponse>(
    'GET',
    '/notifications',
    ({ query }) => getPage(items, query),
  );
  server.on<
    Api.ListUnreadNotificationsData,
    Api.ListUnreadNotificationsResponse
  >('GET', '/notifications/unread', ({ query }) =>
    getPage(getUnreadItems(), query),
  );
  server.on<Api.GetUnreadCountData, Api.UnreadCountResponse>(
    'GET',
    '/notifications/unread-count',
    () => ({ count: getUnreadItems().length }),
  );
  server.on<Api.MarkNotificationsReadData>('POST', '/notifications/read', () =>
    items.forEach(item => Object.assign(item, { isRead: true })),
  );
}

export function addAlertRoutes(
  server: InMemoryServer,
  overrides: Partial<Api.AlertPreferencesResponse> = {},
): void {
  const preferences: Api.AlertPreferencesResponse = {
    scope: 'all_cities',
    isMailEnabled: false,
    pausedUntil: null,
    ...overrides,
  };

  server.on<Api.GetAlertPreferencesData>(
    'GET',
    '/me/alerts',
    () => preferences,
  );
  server.on<Api.UpdateAlertPreferencesData>('PATCH', '/me/alerts', ({ body }) =>
    Object.assign(preferences, body),
  );
  server.on<Api.PauseAlertsData>('PUT', '/me/alerts/pause', ({ body }) =>
    Object.assign(preferences, { pausedUntil: DEFAULT_PAUSED_UNTIL }, body),
  );
  server.on<Api.ResumeAlertsData>('DELETE', '/me/alerts/pause', () =>
    Object.assign(preferences, { pausedUntil: null }),
  );
}
