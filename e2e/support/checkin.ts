import {
  type CheckinTokenCreate,
  createCheckinToken,
  type EventCreate,
  getMe,
  listCertificates,
} from '../generated';
import { type Account, createVolunteer } from './api';
import { publishEvent, registerAttendee } from './events';
import { createVerifiedOrganisation } from './organisations';
import type { Phone } from './phone';

/** A new event whose check-in is open, with its staff and one registered attendee. */
export async function createCheckinEvent(fields: Partial<EventCreate> = {}) {
  const staff = await createVerifiedOrganisation();
  // Another city keeps these events out of the sample volunteer's search.
  const event = await publishEvent(staff, { city: 'edirne-tr', ...fields });
  const attendee = await createVolunteer();
  const { id: registrationId, ticketCode } = await registerAttendee(
    attendee,
    event.id,
  );

  async function createPayload(body: CheckinTokenCreate = {}): Promise<string> {
    const { data } = await createCheckinToken({
      client: staff.client,
      path: { event_id: event.id },
      body,
    });
    return data.payload;
  }

  return { staff, event, attendee, registrationId, ticketCode, createPayload };
}

export async function openEventAs(
  phone: Phone,
  account: Account,
  eventId: string,
): Promise<void> {
  await phone.launchAs(account);
  await phone.openItem('event', eventId);
}

export async function scanCode({ page }: Phone, value: string): Promise<void> {
  await page.getByTestId('camera').waitFor();
  await page.evaluate(
    code => window.preview.fakes.scanner.scanCode(code),
    value,
  );
}

export async function getAward({ client }: Account) {
  const { data: user } = await getMe({ client });
  const { data: certificates } = await listCertificates({ client });
  return { points: user.points, certificateCount: certificates.items.length };
}
