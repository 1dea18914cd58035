import {
  createEvent,
  type EventCreate,
  type ManagedEventResponse,
  registerForEvent,
  type RegistrationResponse,
} from '../generated';
import type { Account } from './api';
import {
  addHoursToNow,
  createUniqueName,
  type OrganisationOwner,
} from './organisations';

/** By default the event has started, so its check-in is open. */
export async function publishEvent(
  owner: OrganisationOwner,
  fields: Partial<EventCreate> = {},
): Promise<ManagedEventResponse> {
  const { data: event } = await createEvent({
    client: owner.client,
    path: { organisation_id: owner.organisationId },
    body: {
      title: createUniqueName('Repair café'),
      description: 'Bring something broken, and learn to mend it with us.',
      city: 'istanbul-tr',
      address: 'Moda Community Hall, Kadıköy',
      startAt: addHoursToNow(-1),
      endAt: addHoursToNow(2),
      capacity: 20,
      points: 50,
      ...fields,
    },
  });
  return event;
}

export async function registerAttendee(
  attendee: Account,
  eventId: string,
): Promise<RegistrationResponse> {
  const { data: registration } = await registerForEvent({
    client: attendee.client,
    path: { event_id: eventId },
  });
  return registration;
}
