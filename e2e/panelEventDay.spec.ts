import { readFileSync } from 'node:fs';
import {
  applyToListing,
  checkIn,
  getEvent,
  listNotifications,
  listStaticTokens,
  requestCheckin,
} from './generated';
import { createVolunteer } from './support/api';
import { createCheckinEvent, getAward } from './support/checkin';
import { captureDownload, extractPdfText } from './support/downloads';
import { publishEvent, registerAttendee } from './support/events';
import {
  createVerifiedOrganisation,
  publishListing,
} from './support/organisations';
import { DESKTOP_VIEWPORT, type Panel } from './support/panel';
import { expect, test } from './support/panelFixtures';
import { PHONE_VIEWPORT } from './support/phone';

test.use({ viewport: DESKTOP_VIEWPORT });

async function openNewEvent(panel: Panel) {
  const checkinEvent = await createCheckinEvent({ capacity: 2 });
  await panel.signIn(checkinEvent.staff.email);
  await panel.openPage(`events/${checkinEvent.event.id}`);
  return checkinEvent;
}

test('a check-in by hand grants the award, and undo takes it back', async ({
  panel,
}) => {
  const { attendee } = await openNewEvent(panel);
  const row = panel.getRow('Ece Demir');

  await panel.selectRowAction(row, 'eventDay:checkIn.action');
  await expect(row).toContainText('By staff');
  expect(await getAward(attendee)).toMatchObject({ points: 50 });
  await panel.confirmRowAction(row, 'eventDay:undo.action');

  await expect(row).toContainText('Not checked in');
  expect(await getAward(attendee)).toMatchObject({ points: 0 });
});

test('a request arrives live and is confirmed', async ({ panel, page }) => {
  const { attendee, ticketCode } = await openNewEvent(panel);

  await requestCheckin({ client: attendee.client, body: { ticketCode } });
  await page.getByRole('button', { name: 'Confirm' }).click();

  await expect(panel.getRow('Ece Demir')).toContainText('By staff');
});

test('a declined request notifies the attendee', async ({ panel }) => {
  const { attendee, ticketCode } = await openNewEvent(panel);
  const { client } = attendee;
  await requestCheckin({ client, body: { ticketCode } });

  await panel.selectRowAction(
    panel.getRow('Asks to be confirmed'),
    'eventDay:request.decline',
  );

  await expect(panel.getRow('Ece Demir')).toContainText('Not checked in');
  const { data: inbox } = await listNotifications({ client });
  expect(inbox.items[0].type).toBe('checkin_declined');
});

test('attendees are searched, filtered and exported', async ({
  panel,
  page,
}) => {
  const { event, ticketCode } = await openNewEvent(panel);
  for (const displayName of ['Çağrı Işık', '=4+4']) {
    await registerAttendee(await createVolunteer({ displayName }), event.id);
  }
  const rows = page.locator('tbody').getByRole('row');

  await page.getByRole('searchbox').fill('isik');
  await expect(rows).toHaveText([/Çağrı Işık/]);
  await page.getByRole('searchbox').fill(ticketCode.toLowerCase());
  await expect(rows).toHaveText([/Ece Demir/]);
  await page.getByRole('searchbox').clear();
  await page.getByRole('button', { name: 'Waitlist 1' }).click();
  await expect(rows).toContainText(['=4+4']);

  const csvPath = await captureDownload(page, () =>
    panel.getButton('eventDay:export').click(),
  );
  expect(readFileSync(csvPath, 'utf8')).toMatch(/Çağrı Işık.*\t=4\+4/s);
});

test('a poster’s code stops working once it is switched off', async ({
  panel,
  page,
}) => {
  const { attendee, event, staff } = await openNewEvent(panel);
  const pdfPath = await captureDownload(page, () =>
    panel.getButton('eventDay:posters.create').click(),
  );
  expect(extractPdfText(pdfPath)).toContain(event.title);
  const { data: tokens } = await listStaticTokens({
    client: staff.client,
    path: { event_id: event.id },
  });

  await panel.confirmRowAction(
    page.getByRole('region', { name: 'Posters' }),
    'eventDay:posters.revoke.action',
  );

  await expect(
    checkIn({
      client: attendee.client,
      body: { payload: tokens.items[0].payload, method: 'qr' },
    }),
  ).rejects.toHaveProperty('response.data.code', 'checkin_token_revoked');
});

test('staff are added by address, and removed', async ({ panel, page }) => {
  const { event } = await openNewEvent(panel);
  const { client, email } = await createVolunteer();
  const fetchIsStaff = async () =>
    (await getEvent({ client, path: { event_id: event.id } })).data.isStaff;

  await panel.getButton('eventDay:staff.add').click();
  await panel.getField('team:email').fill(email);
  await panel.confirmDialog('eventDay:staff.add');
  expect(await fetchIsStaff()).toBe(true);
  await panel.confirmRowAction(
    page.getByRole('listitem').filter({ hasText: email }),
    'eventDay:staff.remove.action',
  );

  expect(await fetchIsStaff()).toBe(false);
});

test('an announcement appears whole in the attendee’s inbox', async ({
  panel,
  page,
  secondPhone: phone,
  t,
}) => {
  const { attendee } = await openNewEvent(panel);
  const body = `${'Bring gloves and water. '.repeat(40)}See you at the pier.`;

  await panel.getButton('announcements:compose.events').click();
  await panel.getField('announcements:body').fill(body);
  await panel.confirmDialog('announcements:send');
  await phone.launchAs(attendee);
  await phone.getControl(t('inbox:title')).click();

  await expect(phone.getText(body)).toHaveCSS('-webkit-line-clamp', 'none');
  await expect(
    page.getByRole('region', { name: 'Sent messages' }),
  ).toContainText('Sent to 1 person');
});

test('an announcement to an empty group keeps its text for another group', async ({
  panel,
  page,
}) => {
  const { attendee, staff } = await createCheckinEvent();
  const { client } = attendee;
  const listing = await publishListing(staff);
  await applyToListing({ client, path: { listing_id: listing.id }, body: {} });
  await panel.signIn(staff.email);
  await panel.openPage(`listings/${listing.id}`);

  await panel.getButton('announcements:compose.listings').click();
  await panel.getField('announcements:body').fill('We decide on Friday.');
  await panel.getButton('announcements:send').click();
  await expect(page.getByRole('alert')).toContainText(
    'Nobody is in the groups',
  );
  await page.getByLabel('Pending (1)').check();
  await panel.confirmDialog('announcements:send');

  const { data: inbox } = await listNotifications({ client });
  expect(inbox.items[0].body).toBe('We decide on Friday.');
});

test('the name badges button says why it is disabled', async ({
  panel,
  page,
}) => {
  const owner = await createVerifiedOrganisation();
  await panel.signIn(owner.email);
  await panel.openPage(`events/${(await publishEvent(owner)).id}`);
  const button = panel.getButton('eventDay:badges.title');

  await page
    .getByRole('main')
    .getByRole('link', { name: 'Events' })
    .press('Tab');

  await expect(button).toBeDisabled();
  await expect(button).toHaveAccessibleDescription(/once someone has a ticket/);
});

test('staff check someone in on a phone without scrolling sideways', async ({
  panel,
  page,
}) => {
  await page.setViewportSize(PHONE_VIEWPORT);
  await openNewEvent(panel);
  const row = panel.getRow('Ece Demir');
  await row.getByText('Ece Demir').scrollIntoViewIfNeeded();
  await expect(row.getByRole('button')).toBeInViewport();

  await panel.selectRowAction(row, 'eventDay:checkIn.action');

  await expect(row.getByText('By staff').first()).toBeInViewport();
});
