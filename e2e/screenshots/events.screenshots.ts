import {
  listListings,
  listRegistrations,
  searchEvents,
  updateEvent,
} from '../generated';
import { createSession, createVolunteer } from '../support/api';
import { createCheckinEvent, openEventAs } from '../support/checkin';
import { publishEvent, registerAttendee } from '../support/events';
import { expect, test } from '../support/fixtures';
import {
  addHoursToNow,
  createVerifiedOrganisation,
} from '../support/organisations';
import type { Phone } from '../support/phone';

const SAMPLE_VOLUNTEER = 'deniz@example.org';

const TITLES_BY_STATE = {
  open: 'First aid in two hours',
  full: 'Winter coat sorting day',
  waitlisted: 'Adoption day in the park',
  registered: 'Stories in five languages',
  'checkin-open': 'Moda shore clean-up',
  attended: 'Film night: life in the Marmara',
  cancelled: 'Dawn bird walk',
};

async function openSampleEvent(phone: Phone, title: string): Promise<void> {
  const { client } = await createSession(SAMPLE_VOLUNTEER);
  const { data: tickets } = await listRegistrations({ client });
  const { data: nearby } = await searchEvents({
    client,
    query: { limit: 100 },
  });
  const events = [
    ...tickets.items.map(ticket => ticket.event),
    ...nearby.items,
  ];
  const [event] = events.filter(candidate => candidate.title === title);
  await phone.openItem('event', event.id);
  await phone.getControl(title, 'heading').waitFor();
}

test('events tab', async ({ phone, t, saveScreenshot }) => {
  await phone.launchAs(await createSession(SAMPLE_VOLUNTEER));
  await phone.getControl(t('shell:tabs.Events'), 'tab').click();
  await phone.getControl(t('events:location.use')).waitFor();
  await saveScreenshot('events-city-centre');

  await phone.getControl(t('events:location.use')).click();
  await phone.getControl(t('events:nearby.nearYou')).waitFor();
  await saveScreenshot('events-nearby');

  await phone.getControl('Earthquake drill', 'checkbox').click();
  await saveScreenshot('events-selected-pin');
  await phone.getControl(t('events:map.clearSelection')).click();

  await phone.setFakeState('map', { areTilesFailing: true });
  await phone.setFakeState('network', { isConnected: false });
  await saveScreenshot('events-offline');

  await phone.setFakeState('map', { areTilesFailing: false });
  await phone.setFakeState('network', { isConnected: true });
  await phone.getControl(t('events:nearby.showList')).click();
  await saveScreenshot('events-list');

  await phone.getControl(t('events:nearby.nearYou')).click();
  await saveScreenshot('events-radius');
});

test('no events and no tickets', async ({ phone, t, saveScreenshot }) => {
  await phone.launchAs(await createVolunteer({ city: 'kars-tr' }));
  await phone.getControl(t('shell:tabs.Events'), 'tab').click();
  await expect(phone.getText(t('events:nearby.emptyMessage'))).toBeInViewport();
  await saveScreenshot('events-empty');

  await phone.setFakeState('location', { permissionStatus: 'denied' });
  await phone.getControl(t('events:location.use')).click();
  await saveScreenshot('events-location-denied');
  await phone.getControl(t('components:openSettings')).click();

  await phone.setFakeState('network', { isConnected: false });
  await phone.getControl(t('events:nearby.widen', { km: 100 })).click();
  await saveScreenshot('events-offline-empty');
  await phone.setFakeState('network', { isConnected: true });

  await phone.getControl(t('events:tickets.title')).click();
  await saveScreenshot('tickets-empty');
  for (const segment of ['past', 'saved']) {
    await phone.getControl(t(`events:tickets.${segment}.label`), 'tab').click();
    await saveScreenshot(`tickets-empty-${segment}`);
  }

  await openSampleEvent(phone, TITLES_BY_STATE.attended);
  await saveScreenshot('event-ended');
});

for (const failure of ['pending', 'error'] as const) {
  test(`event search ${failure}`, async ({ phone, t, saveScreenshot }) => {
    await phone.breakRequests('/events', failure);
    await phone.launchAs(await createSession(SAMPLE_VOLUNTEER));
    await phone.getControl(t('shell:tabs.Events'), 'tab').click();
    await saveScreenshot(`events-${failure}`);
  });
}

test('tickets and event states', async ({ phone, t, saveScreenshot }) => {
  await phone.launchAs(await createSession(SAMPLE_VOLUNTEER));
  await phone.getControl(t('shell:tabs.Events'), 'tab').click();
  await phone.getControl(t('events:tickets.title')).click();
  for (const segment of ['upcoming', 'past', 'saved']) {
    await phone.getControl(t(`events:tickets.${segment}.label`), 'tab').click();
    await saveScreenshot(`tickets-${segment}`);
  }
  for (const [state, title] of Object.entries(TITLES_BY_STATE)) {
    await openSampleEvent(phone, title);
    await saveScreenshot(`event-${state}`);
  }
});

test('event actions', async ({ phone, t, saveScreenshot }) => {
  await phone.launchAs(await createSession(SAMPLE_VOLUNTEER));
  await openSampleEvent(phone, TITLES_BY_STATE.registered);

  await phone.setFakeState('scanner', { permissionStatus: 'denied' });
  await phone.getControl(t('events:photo.title')).click();
  await phone.getControl(t('events:photo.take')).click();
  await saveScreenshot('event-photo');
  await phone.getControl(t('components:close')).click();

  await phone.setFakeState('calendar', { permissionStatus: 'denied' });
  await phone.getControl(t('events:calendar.add')).click();
  await saveScreenshot('event-calendar-denied');
  await phone.getControl(t('components:openSettings')).click();

  await phone.setFakeState('calendar', { permissionStatus: 'granted' });
  await phone.getControl(t('events:calendar.add')).click();
  await saveScreenshot('event-calendar-added');

  await phone.getControl(t('events:cancelRegistration.action')).click();
  await saveScreenshot('event-cancel-registration');
});

test('staff, closed event and linked listing', async ({
  phone,
  saveScreenshot,
}) => {
  const account = await createSession('ngo@example.org');
  await phone.launchAs(account);
  await openSampleEvent(phone, TITLES_BY_STATE['checkin-open']);
  await saveScreenshot('event-staff');

  const owner = await createVerifiedOrganisation();
  const event = await publishEvent(owner, { city: 'bursa-tr' });
  await updateEvent({
    client: owner.client,
    path: { event_id: event.id },
    body: { status: 'closed' },
  });
  await phone.openItem('event', event.id);
  await phone.getControl(event.title, 'heading').waitFor();
  await saveScreenshot('event-closed');

  const { data: listings } = await listListings({
    client: account.client,
    query: { q: 'welcome desk' },
  });
  await phone.openItem('listing', listings.items[0].id);
  await phone.getControl(/Neighbourhood health day/).scrollIntoViewIfNeeded();
  await saveScreenshot('listing-linked-event');
});

test('missed event', async ({ phone, t, saveScreenshot }) => {
  const { attendee, event } = await createCheckinEvent({
    title: 'Repair café',
  });
  await phone.page.clock.setSystemTime(addHoursToNow(24));
  await openEventAs(phone, attendee, event.id);
  await phone.getText(t('checkin:request.missedTitle')).waitFor();
  await saveScreenshot('event-missed');

  await phone.getControl(t('checkin:request.action')).click();
  await phone.getText(t('checkin:waiting.requested.message')).waitFor();
  await saveScreenshot('event-missed-requested');
});

test('three-day event in another time zone, with long texts', async ({
  phone,
  t,
  saveScreenshot,
}) => {
  const event = await publishEvent(await createVerifiedOrganisation(), {
    title:
      'International neighbourhood festival of repair, reuse and shared cooking',
    city: 'berlin-de',
    address: 'Nachbarschaftszentrum, Karl-Marx-Straße 131, second courtyard',
    startAt: addHoursToNow(48),
    endAt: addHoursToNow(100),
    hours: 18,
  });
  const volunteer = await createVolunteer({
    displayName: 'Ayşe Nur Büyükçekmeceli Karaosmanoğlu',
  });
  await openEventAs(phone, volunteer, event.id);
  await phone.getControl(t('wallet:addTicket')).click();
  await saveScreenshot('event-needs-ticket');

  await registerAttendee(volunteer, event.id);
  await phone.launch(`/share/event/${event.id}`);
  await phone.getControl(t('events:ticket.qrLabel'), 'img').waitFor();
  await saveScreenshot('event-long-texts');
});
