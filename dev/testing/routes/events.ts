import type * as Api from '../../../src/api/generated';
import type { InMemoryServer } from '../inMemoryServer';
import { getById, getPage } from '../responses';
import { ORGANISATION } from './listings';

/** The times of a three-hour event that starts `startsInHours` from now. */
export function buildSchedule(startsInHours: number) {
  const getInstant = (offsetHours: number) =>
    new Date(
      Date.now() + (startsInHours + offsetHours) * 3_600_000,
    ).toISOString();
  return {
    checkinOpensAt: getInstant(-2),
    startAt: getInstant(0),
    endAt: getInstant(3),
  };
}

/** By default the event starts in an hour, so its check-in is open. */
export function buildEvent(
  overrides: Partial<Api.NearbyEventResponse> = {},
): Api.NearbyEventResponse {
  return {
    id: '00000000-0000-4000-8000-000000000600',
    orgId: ORGANISATION.id,
    organisation: ORGANISATION,
    title: 'Moda shore clean-up',
    description: 'We bring the gloves and the tea.',
    language: 'en',
    category: 'environment',
    coverUrl: null,
    city: 'istanbul-tr',
    cityName: 'İstanbul',
    timeZone: 'Europe/Istanbul',
    address: 'Moda Pier',
    lat: 40.979,
    lon: 29.025,
    hasExactLocation: true,
    distanceKm: 1.2,
    ...buildSchedule(1),
    hours: 3,
    points: 50,
    status: 'open',
    capacity: 120,
    freeSeatCount: 34,
    isSaved: false,
    isStaff: false,
    staffIds: [],
    registration: null,
    certificateId: null,
    shareUrl: 'https://damla.example/share/event/1',
    ...overrides,
  };
}

/** The result's `event.registration` holds the same registration. */
export function buildRegistration({
  event = buildEvent(),
  ...overrides
}: Partial<Api.RegistrationResponse> = {}): Api.RegistrationResponse {
  const registration: Omit<Api.RegistrationResponse, 'event'> = {
    id: '00000000-0000-4000-8000-000000000700',
    eventId: event.id,
    userId: '00000000-0000-4000-8000-000000000001',
    status: 'registered',
    ticketCode: 'K7QM4XD29TRW',
    isVolunteer: false,
    waitlistPosition: null,
    checkedInAt: null,
    method: null,
    checkinRequestedAt: null,
    createdAt: '2027-01-05T09:00:00Z',
    ...overrides,
  };
  return { ...registration, event: { ...event, registration } };
}

/** Changing an item of `events` changes the next response. */
export function addEventRoutes(
  server: InMemoryServer,
  events: Api.NearbyEventResponse[],
): void {
  server.on<Api.SearchEventsData, Api.SearchEventsResponse>(
    'POST',
    '/events/search',
    ({ query }) => ({
      ...getPage(events, query),
      totalCount: events.length,
    }),
  );
  server.on<Api.SearchEventPinsData, Api.SearchEventPinsResponse>(
    'POST',
    '/events/pins',
    () => ({ items: events }),
  );
  server.on<Api.GetEventData, Api.GetEventResponse>(
    'GET',
    '/events/{event_id}',
    ({ path }) => getById(events, path.event_id),
  );
  server.on<Api.ListEventsData, Api.ListEventsResponse>(
    'GET',
    '/events',
    ({ query }) => {
      const flag = query.get('relation') === 'saved' ? 'isSaved' : 'isStaff';
      return getPage(
        events.filter(event => event[flag]),
        query,
      );
    },
  );
  server.on<Api.ListRegistrationsData, Api.ListRegistrationsResponse>(
    'GET',
    '/registrations',
    ({ query }) => {
      const registrations = events.flatMap(event =>
        event.registration
          ? buildRegistration({ ...event.registration, event })
          : [],
      );
      return getPage(query.get('ended') === 'true' ? [] : registrations, query);
    },
  );
}
