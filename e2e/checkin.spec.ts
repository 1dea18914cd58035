import { createVolunteer } from './support/api';
import {
  createCheckinEvent,
  getAward,
  openEventAs,
  scanCode,
} from './support/checkin';
import { registerAttendee } from './support/events';
import { expect, test } from './support/fixtures';

const ONE_AWARD = { points: 50, certificateCount: 1 };
const NO_AWARD = { points: 0, certificateCount: 0 };
const TOKEN_LIFETIME_MS = 4_000;

test('a valid QR code checks in, and scanning again says so', async ({
  phone,
  secondPhone,
}) => {
  const { attendee, createPayload, event } = await createCheckinEvent();
  for (const device of [phone, secondPhone]) {
    await openEventAs(device, attendee, event.id);
    await device.getControl(/^Check in$/).click();
  }

  await scanCode(phone, await createPayload());
  await expect(phone.getText('Your certificate is ready')).toBeVisible();
  await scanCode(secondPhone, await createPayload());

  await expect(secondPhone.getText('You’re already checked in')).toBeVisible();
  expect(await getAward(attendee)).toEqual(ONE_AWARD);
});

test('an expired QR code shows an error and changes nothing', async ({
  phone,
}) => {
  const { attendee, createPayload, event } = await createCheckinEvent();
  const expiryTime = Date.now() + TOKEN_LIFETIME_MS;
  const payload = await createPayload({
    expiresAt: new Date(expiryTime).toISOString(),
  });
  await openEventAs(phone, attendee, event.id);
  await phone.getControl(/^Check in$/).click();
  await expect.poll(Date.now).toBeGreaterThan(expiryTime);

  await scanCode(phone, payload);

  await expect(phone.getText('This code has expired')).toBeVisible();
  expect(await getAward(attendee)).toEqual(NO_AWARD);
});

test('a scan without signal survives a restart and checks in once', async ({
  phone,
}) => {
  const { attendee, createPayload, event } = await createCheckinEvent();
  await openEventAs(phone, attendee, event.id);
  await phone.getControl(/^Check in$/).click();
  await phone.setFakeState('network', { isConnected: false });

  await scanCode(phone, await createPayload());
  await expect(phone.getControl('Check-in queued', 'heading')).toBeVisible();
  await phone.launch();
  expect(await getAward(attendee)).toEqual(NO_AWARD);
  await phone.setFakeState('network', { isConnected: true });

  await expect(phone.getText('Your queued scan went through.')).toBeVisible();
  expect(await getAward(attendee)).toEqual(ONE_AWARD);
});

test('staff scan A, B, A after an offline restart, and each is awarded once', async ({
  phone,
  t,
}) => {
  const { attendee, event, staff, ticketCode } = await createCheckinEvent();
  const otherAttendee = await createVolunteer();
  const otherTicket = await registerAttendee(otherAttendee, event.id);
  await openEventAs(phone, staff, event.id);
  await phone.getControl(t('events:staff.title')).click();
  await phone.waitUntilStored(otherTicket.ticketCode);
  await phone.waitUntilStored(event.description);
  await phone.setFakeState('network', { isConnected: false });
  await phone.launch(`/share/event/${event.id}`);
  await phone.getControl(t('events:staff.title')).click();
  await phone.getControl(/^Scan tickets$/).click();

  for (const code of [ticketCode, otherTicket.ticketCode, ticketCode]) {
    await scanCode(phone, code);
  }
  await expect(phone.getText('Already checked in')).toBeVisible();
  await expect(phone.getText('2 to upload')).toBeVisible();
  await phone.setFakeState('network', { isConnected: true });

  await expect(phone.getText('2 to upload')).toBeHidden();
  expect(await getAward(attendee)).toEqual(ONE_AWARD);
  expect(await getAward(otherAttendee)).toEqual(ONE_AWARD);
});

test('without a camera, a ticket code asks staff, who confirm it live', async ({
  phone,
  secondPhone: staffPhone,
  t,
}) => {
  const { attendee, event, staff, ticketCode } = await createCheckinEvent();
  await openEventAs(staffPhone, staff, event.id);
  await staffPhone.getControl(t('events:staff.title')).click();
  await openEventAs(phone, attendee, event.id);
  await phone.setFakeState('scanner', { permissionStatus: 'denied' });

  await phone.getControl(/^Check in$/).click();
  await phone.getText('Camera access is off').waitFor();
  await phone.getControl('Enter code').click();
  await phone
    .getControl('Ticket code', 'textbox')
    .fill(ticketCode.toLowerCase());
  await phone.getControl('Ask staff to confirm').click();
  await expect(phone.getControl('Waiting for staff', 'heading')).toBeVisible();
  await staffPhone.getControl('Confirm Ece Demir').click();

  await expect(phone.getText('Your certificate is ready')).toBeVisible();
  expect(await getAward(attendee)).toEqual(ONE_AWARD);
});

test('a tag that staff write checks an attendee in, who returns to the event', async ({
  phone,
  secondPhone: staffPhone,
  t,
}) => {
  const { attendee, event, staff } = await createCheckinEvent();
  await openEventAs(staffPhone, staff, event.id);
  await staffPhone.getControl(t('events:staff.title')).click();
  await staffPhone.getControl('NFC tags').click();
  await staffPhone.getControl('Write a new tag').click();
  await staffPhone.getText('Ready for the tag').waitFor();
  await staffPhone.page.evaluate(() => window.preview.fakes.nfc.tapTag());
  await staffPhone.getText('The tag is ready').waitFor();
  const { tagText } = await staffPhone.getFakeState('nfc');

  await openEventAs(phone, attendee, event.id);
  await phone.getControl(/^Check in$/).click();
  await phone.getControl('Use NFC').click();
  await phone.getText('Ready for the tag').waitFor();
  await phone.page.evaluate(
    text => window.preview.fakes.nfc.tapTag(text),
    tagText,
  );
  await phone.getControl('Back to event').click();

  await expect(phone.getText('Thanks for coming')).toBeVisible();
  expect(await getAward(attendee)).toEqual(ONE_AWARD);
});
