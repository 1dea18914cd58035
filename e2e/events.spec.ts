import { cancelRegistration, updateEvent } from './generated';
import { createVolunteer } from './support/api';
import { publishEvent, registerAttendee } from './support/events';
import { expect, test } from './support/fixtures';
import {
  addHoursToNow,
  createVerifiedOrganisation,
} from './support/organisations';

test('with location denied, Events lists the events around the profile city', async ({
  phone,
}) => {
  const owner = await createVerifiedOrganisation();
  const localEvent = await publishEvent(owner, { city: 'trabzon-tr' });
  const eventAtDevice = await publishEvent(owner, { city: 'istanbul-tr' });
  await phone.launchAs(await createVolunteer({ city: 'trabzon-tr' }));
  await phone.setFakeState('location', { permissionStatus: 'denied' });

  await phone.getControl('Events', 'tab').click();

  await expect(phone.getText('Around the centre of Trabzon')).toBeVisible();
  await expect(phone.getControl(localEvent.title)).toBeVisible();
  await expect(phone.getControl(eventAtDevice.title)).toHaveCount(0);
});

test('a volunteer finds a nearby event, registers, and has the ticket offline after a restart', async ({
  phone,
}) => {
  const position = { lat: 37.87, lon: 32.49 };
  const event = await publishEvent(await createVerifiedOrganisation(), {
    city: 'konya-tr',
    ...position,
  });
  await phone.launchAs(await createVolunteer());
  await phone.setFakeState('location', { position });

  await phone.getControl('Events', 'tab').click();
  await phone.getControl('Use my location').click();
  await phone.getControl(event.title).click();
  await phone.getControl(/^Register$/).click();
  await expect(phone.getControl('QR code', 'img')).toBeVisible();

  await phone.waitUntilStored('ticketCode');
  await phone.breakRequests('/', 'unreachable');
  await phone.launch();
  await phone.getControl('Events', 'tab').click();
  await phone.getControl('My tickets').click();
  await phone.getControl(event.title).click();

  await expect(phone.getText('You’re offline')).toBeVisible();
  await expect(phone.getControl('QR code', 'img')).toBeVisible();
});

test('a waitlisted volunteer gets the ticket as soon as a seat is freed', async ({
  phone,
}) => {
  const event = await publishEvent(await createVerifiedOrganisation(), {
    capacity: 1,
  });
  const attendee = await createVolunteer();
  const registration = await registerAttendee(attendee, event.id);
  await phone.launchAs(await createVolunteer());
  await phone.openLink(event.shareUrl);
  await phone.getControl('Join the waitlist').click();
  await expect(phone.getText('You’re number 1 on the waitlist')).toBeVisible();

  await cancelRegistration({
    client: attendee.client,
    path: { registration_id: registration.id },
  });

  await expect(phone.getControl('QR code', 'img')).toBeVisible();
});

test('the calendar entry follows a change of place and a cancellation', async ({
  phone,
}) => {
  const owner = await createVerifiedOrganisation();
  const event = await publishEvent(owner, {
    startAt: addHoursToNow(48),
    endAt: addHoursToNow(50),
  });
  const request = { client: owner.client, path: { event_id: event.id } };
  const getEntries = async () => (await phone.getFakeState('calendar')).entries;
  await phone.launchAs(await createVolunteer());
  await phone.openItem('event', event.id);
  await phone.getControl('Add to calendar').click();
  await phone.getControl(/^Register$/).click();
  await expect(phone.getControl('QR code', 'img')).toBeVisible();

  await updateEvent({ ...request, body: { address: 'Kalamış Park' } });
  await expect
    .poll(getEntries)
    .toMatchObject([{ location: 'Kalamış Park, İstanbul' }]);

  await updateEvent({ ...request, body: { status: 'cancelled' } });
  await expect.poll(getEntries).toEqual([]);
});

test('the countdown and the widget follow a moved start and a cancellation', async ({
  phone,
}) => {
  const owner = await createVerifiedOrganisation();
  const event = await publishEvent(owner, {
    startAt: addHoursToNow(3),
    endAt: addHoursToNow(6),
  });
  const request = { client: owner.client, path: { event_id: event.id } };
  const startAt = addHoursToNow(4);
  async function getDisplayedStartTimes() {
    const { countdowns } = await phone.getFakeState('countdown');
    const { snapshot } = await phone.getFakeState('widgets');
    return [countdowns[0]?.startAt, snapshot?.eventCards[0].countdownTo];
  }
  await phone.launchAs(await createVolunteer());
  await phone.openItem('event', event.id);
  await phone.getControl(/^Register$/).click();
  await phone.getControl('QR code', 'img').waitFor();
  await phone.getControl('Start countdown').click();
  await phone.getText('Countdown started').waitFor();

  await updateEvent({ ...request, body: { startAt } });
  await expect
    .poll(getDisplayedStartTimes)
    .toEqual([Date.parse(startAt), Date.parse(startAt)]);

  await updateEvent({ ...request, body: { status: 'cancelled' } });
  await expect.poll(getDisplayedStartTimes).toEqual([undefined, undefined]);
});

test('the list of events appears even if small views are measured last', async ({
  phone,
  page,
}) => {
  // The order of layout events is undefined, and the sheet's position depends on several.
  await page.addInitScript(() => {
    const { observe } = ResizeObserver.prototype;
    ResizeObserver.prototype.observe = function (element) {
      const delayMs = element.clientHeight < 50 ? 500 : 0;
      setTimeout(() => observe.call(this, element), delayMs);
    };
  });
  await phone.launchAs(await createVolunteer());

  await phone.getControl('Events', 'tab').click();

  await expect(phone.getText('events nearby')).toBeInViewport();
});
