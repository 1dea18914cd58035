import {
  declineCheckinRequest,
  getAttendeeList,
  listEvents,
} from '../generated';
import { createSession } from '../support/api';
import { createCheckinEvent, openEventAs, scanCode } from '../support/checkin';
import { API_URL } from '../support/environment';
import { test } from '../support/fixtures';
import { addHoursToNow } from '../support/organisations';

const EVENT_FIELDS = {
  title: 'Meriç riverbank clean-up',
  startAt: addHoursToNow(1),
};
const REFUSAL_CODES = [
  'checkin_token_expired',
  'checkin_token_invalid',
  'checkin_token_revoked',
  'checkin_undone',
  'outside_checkin_window',
  'event_cancelled',
];

function matchWhole(text: string): RegExp {
  return new RegExp(`^${text}$`);
}

test('attendee scanner', async ({ phone, t, saveScreenshot }) => {
  const { attendee, createPayload, event } =
    await createCheckinEvent(EVENT_FIELDS);
  await openEventAs(phone, attendee, event.id);
  await phone.getControl(matchWhole(t('events:detail.checkIn'))).click();
  await saveScreenshot('checkin-scanner');
  await scanCode(phone, 'https://example.org/menu');
  await saveScreenshot('checkin-scanner-unrelated');

  await phone.setFakeState('network', { isConnected: false });
  await scanCode(phone, await createPayload());
  await saveScreenshot('checkin-queued');
  await phone.setFakeState('network', { isConnected: true });
  await phone.getText(t('checkin:result.certificateTitle')).waitFor();
  await saveScreenshot('checkin-success');

  await phone.getControl(t('checkin:result.backToEvent')).click();
  await saveScreenshot('event-checked-in');
});

test('camera denied', async ({ phone, t, saveScreenshot }) => {
  const { attendee, event, registrationId, staff } =
    await createCheckinEvent(EVENT_FIELDS);
  await openEventAs(phone, attendee, event.id);
  await phone.setFakeState('scanner', { permissionStatus: 'denied' });
  await phone.getControl(matchWhole(t('events:detail.checkIn'))).click();
  await saveScreenshot('checkin-camera-denied');

  await phone.getControl(t('checkin:scanner.useNfc')).click();
  await saveScreenshot('checkin-nfc');
  await phone.getControl(matchWhole(t('components:cancel'))).click();

  await phone.setFakeState('nfc', { status: 'disabled' });
  await phone.getControl(t('checkin:scanner.useNfc')).click();
  await saveScreenshot('checkin-nfc-disabled');
  await phone.getControl(t('components:openSettings')).last().click();
  await phone.getControl(t('checkin:ticketCode.open')).click();
  await saveScreenshot('checkin-ticket-code');
  await phone.getControl(t('checkin:request.action')).click();
  await phone
    .getControl(t('checkin:waiting.requested.title'), 'heading')
    .waitFor();
  await saveScreenshot('checkin-requested');

  await declineCheckinRequest({
    client: staff.client,
    path: { event_id: event.id, registration_id: registrationId },
  });
  await phone.getText(t('checkin:refusals.request_declined.title')).waitFor();
  await saveScreenshot('checkin-result-request-declined');
});

test('failed camera, then the code of another, full event', async ({
  phone,
  t,
  saveScreenshot,
}) => {
  const { attendee, event } = await createCheckinEvent();
  const fullEvent = await createCheckinEvent({ ...EVENT_FIELDS, capacity: 1 });
  await openEventAs(phone, attendee, event.id);
  await phone.setFakeState('scanner', { isCameraFailing: true });
  await phone.getControl(matchWhole(t('events:detail.checkIn'))).click();
  await phone.getText(t('checkin:camera.failed.title')).waitFor();
  await saveScreenshot('checkin-camera-failed');

  await phone.setFakeState('scanner', { isCameraFailing: false });
  await phone.getControl(t('components:retry')).click();
  await scanCode(phone, await fullEvent.createPayload());
  await saveScreenshot('checkin-result-other-event');

  await phone.getControl(t('checkin:result.checkInHere')).click();
  await phone.getControl(t('checkin:result.registerAndCheckIn')).waitFor();
  await saveScreenshot('checkin-result-not-registered');

  await phone.getControl(t('checkin:result.registerAndCheckIn')).click();
  await phone.getText(t('checkin:refusals.waitlisted.message')).waitFor();
  await saveScreenshot('checkin-result-waitlisted');
});

test('refusals', async ({ page, phone, t, saveScreenshot }) => {
  const { attendee, createPayload, event } =
    await createCheckinEvent(EVENT_FIELDS);
  await openEventAs(phone, attendee, event.id);

  for (const code of [...REFUSAL_CODES, 'already_checked_in']) {
    await page.route(`${API_URL}/checkin`, route =>
      route.fulfill({ status: 409, json: { code } }),
    );
    await phone.getControl(matchWhole(t('events:detail.checkIn'))).click();
    await scanCode(phone, await createPayload());
    await page.getByTestId('camera').waitFor({ state: 'hidden' });
    await saveScreenshot(`checkin-result-${code.replaceAll('_', '-')}`);
    const closeLabel =
      code === 'checkin_token_invalid'
        ? 'components:close'
        : 'checkin:result.backToEvent';
    await phone.getControl(t(closeLabel)).click();
  }
});

test('staff mode', async ({ phone, t, saveScreenshot }) => {
  const staff = await createSession('ngo@example.org');
  const { client } = staff;
  const { data: events } = await listEvents({
    client,
    query: { relation: 'staffed' },
  });
  const eventId = events.items[0].id;
  const { data: list } = await getAttendeeList({
    client,
    path: { event_id: eventId },
  });
  const expectedAttendees = list.items.filter(
    item => item.status === 'registered' && !item.checkedInAt,
  );
  const waitlist = list.items.filter(item => item.status === 'waitlisted');
  await openEventAs(phone, staff, eventId);
  await phone.getControl(t('events:staff.title')).click();
  await phone.getText(t('staff:window.open')).waitFor();
  await saveScreenshot('staff-overview');

  for (const tool of ['attendees', 'tags']) {
    await phone.getControl(t(`staff:${tool}.subtitle`)).click();
    await phone.page
      .getByLabel(t('components:loading'))
      .first()
      .waitFor({ state: 'hidden' });
    await saveScreenshot(`staff-${tool}`);
    await phone.goBack(t);
  }

  await phone.getControl(t('staff:code.subtitle')).click();
  await phone.getControl(t('staff:code.title'), 'img').waitFor();
  await saveScreenshot('staff-code');

  // Offline scans leave the sample data unchanged for the other projects.
  await phone.setFakeState('network', { isConnected: false });
  await saveScreenshot('staff-code-offline');
  await phone.getControl(t('staff:code.scanInstead')).click();
  await saveScreenshot('staff-scanner');
  for (const [name, code] of [
    ['accepted', expectedAttendees[0].ticketCode],
    ['refused', waitlist[0].ticketCode],
    ['repeated', expectedAttendees[0].ticketCode],
    ['unverified', 'K7QM4XD29TRW'],
    ['accepted', expectedAttendees[1].ticketCode],
  ]) {
    await scanCode(phone, code);
    await saveScreenshot(`staff-scanner-${name}`);
  }
  await phone.getControl(matchWhole(t('staff:undo.action'))).click();
  await saveScreenshot('staff-undo');
});

test('NFC tags', async ({ page, phone, t, saveScreenshot }) => {
  const { event, staff } = await createCheckinEvent(EVENT_FIELDS);
  await openEventAs(phone, staff, event.id);
  await phone.getControl(t('events:staff.title')).click();
  await phone.getControl(t('staff:tags.subtitle')).click();
  await phone.getControl(t('staff:tags.write')).click();
  await phone.getText(t('checkin:nfc.prompt')).waitFor();
  await page.evaluate(() => window.preview.fakes.nfc.tapTag());
  await saveScreenshot('staff-tags-written');
  await phone.getControl(t('staff:tags.revoke')).click();
  await saveScreenshot('staff-tags-revoke');
});

test('staff without a camera or signal', async ({
  phone,
  t,
  saveScreenshot,
}) => {
  const { event, staff } = await createCheckinEvent(EVENT_FIELDS);
  await phone.launchAs(staff);
  await phone.openItem('shortcut', 'tickets');
  await phone.getControl(t('events:tickets.staffed.label'), 'tab').click();
  await saveScreenshot('tickets-staffed');

  await phone.getControl(event.title).click();
  await phone.getControl(t('events:staff.title')).click();
  await phone.getText(t('staff:window.open')).waitFor();
  await phone.setFakeState('network', { isConnected: false });
  await phone.setFakeState('scanner', { permissionStatus: 'denied' });
  await phone.breakRequests(`/events/${event.id}/checkin-token`, 'unreachable');
  await phone.getControl(t('staff:code.subtitle')).click();
  await phone.getText(t('staff:code.unavailable')).waitFor();
  await saveScreenshot('staff-code-unavailable');

  await phone.getControl(t('staff:code.scanInstead')).click();
  await phone.getControl(t('checkin:ticketCode.open')).click();
  const codeField = phone.getControl(t('checkin:ticketCode.label'), 'textbox');
  await codeField.click();
  await codeField.fill('K7QM 4XD2');
  await codeField.press('Enter');
  await saveScreenshot('staff-ticket-code-invalid');

  await codeField.fill('K7QM 4XD2 9TRW');
  await codeField.press('Enter');
  await saveScreenshot('staff-camera-denied');

  await phone.getControl(t('staff:scanner.search')).click();
  await phone
    .getControl(t('staff:attendees.searchPlaceholder'), 'searchbox')
    .fill('Zeynep');
  await phone.getText(t('staff:attendees.noMatch.title')).waitFor();
  await saveScreenshot('staff-attendees-no-match');

  await phone.goBack(t);
  await phone.getControl(matchWhole(t('components:close'))).click();
  await phone.setFakeState('network', { isConnected: true });
  await phone.getText(t('staff:refusedScans.title')).waitFor();
  await saveScreenshot('staff-refused-scans');

  await phone.getControl(t('staff:attendees.subtitle')).click();
  await phone.getControl(t('staff:groups.notArrived'), 'radio').click();
  await saveScreenshot('staff-attendees-expected');

  await phone
    .getControl(t('staff:attendees.checkInName', { name: 'Ece Demir' }))
    .click();
  await saveScreenshot('staff-attendees-complete');
});
