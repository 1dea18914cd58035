import { randomUUID } from 'node:crypto';
import {
  applyToListing,
  listApplications,
  listListings,
  updateApplication,
  updateListing,
} from '../generated';
import { createSession, createVolunteer } from '../support/api';
import { test } from '../support/fixtures';
import {
  addHoursToNow,
  createVerifiedOrganisation,
  publishListing,
} from '../support/organisations';

const SAMPLE_VOLUNTEER = 'deniz@example.org';
// Listings that these tests publish stay out of the sample volunteer's feed.
const OTHER_CITY = { city: 'bursa-tr' };

test('feed', async ({ phone, t, saveScreenshot }) => {
  const account = await createSession(SAMPLE_VOLUNTEER);
  const { data: feed } = await listListings({ client: account.client });
  await phone.launchAs(account);
  for (const { id } of feed.items.slice(2, 4)) {
    await phone.openLink(`damla://share/listing/${id}`);
    await phone.goBack(t);
  }
  await saveScreenshot('discover-feed');

  await phone.getControl(t('discover:filters.title')).click();
  await saveScreenshot('discover-filters');
  await phone.getControl(t('discover:filters.show')).click();

  await phone.setFakeState('network', { isConnected: false });
  await saveScreenshot('discover-offline');
  await phone.getControl(t('discover:filters.saved'), 'checkbox').click();
  await saveScreenshot('discover-offline-uncached');
});

test('empty feeds', async ({ phone, t, saveScreenshot }) => {
  await phone.launchAs(await createVolunteer({ city: 'kars-tr' }));
  await phone.getControl(t('discover:empty.changeCity')).waitFor();
  await saveScreenshot('discover-empty');

  await phone.getControl(t('discover:feed.search'), 'searchbox').fill('xqzw');
  await phone.getControl('xqzw', 'heading').waitFor();
  await saveScreenshot('discover-empty-search');
  await phone.getControl(t('components:clearSearch')).click();

  await phone.getControl(t('discover:filters.saved'), 'checkbox').click();
  await saveScreenshot('discover-empty-saved');

  await phone.getControl(t('discover:applications.title')).click();
  await saveScreenshot('applications-empty');
});

for (const failure of ['pending', 'error'] as const) {
  test(`listing requests ${failure}`, async ({ phone, saveScreenshot }) => {
    await phone.breakRequests('/listings', failure);
    await phone.launchAs(await createSession(SAMPLE_VOLUNTEER));
    await saveScreenshot(`discover-${failure}`);

    await phone.openItem('listing', randomUUID());
    await saveScreenshot(`listing-${failure}`);
  });
}

test('listing', async ({ phone, saveScreenshot }) => {
  const account = await createVolunteer();
  const { data: results } = await listListings({
    client: account.client,
    query: { q: 'oaks' },
  });
  const [listing] = results.items;
  await phone.launchAs(account);
  await phone.openItem('listing', listing.id);
  await phone.getText('°').first().waitFor();
  await saveScreenshot('listing');

  await phone.getControl(listing.organisation.name, 'link').click();
  await phone.getControl(listing.organisation.name, 'heading').waitFor();
  await saveScreenshot('organisation');
});

test('listings that take no application', async ({
  phone,
  t,
  saveScreenshot,
}) => {
  const account = await createVolunteer();
  const { data: results } = await listListings({
    client: account.client,
    query: { q: 'adoption portraits' },
  });
  await phone.launchAs(account);

  await phone.openItem('listing', results.items[0].id);
  await phone.getText(t('common:errors.listing_full')).waitFor();
  await saveScreenshot('listing-full');

  await phone.openItem('listing', randomUUID());
  await phone.getText(t('components:notFound.title')).waitFor();
  await saveScreenshot('listing-not-found');
});

test('long names', async ({ phone, t, saveScreenshot }) => {
  const owner = await createVerifiedOrganisation({
    name: 'Arbeitsgemeinschaft Nachbarschaftshilfe und Katastrophenvorsorge Südostanatolien e. V.',
    websiteUrl: 'https://example.org',
  });
  const profile = { city: 'kahramanmaras-tr' };
  await phone.launchAs(
    await createVolunteer({
      ...profile,
      displayName: 'Maximiliane-Friederike von Hohenzollern',
    }),
  );
  await phone.openItem('organisation', owner.organisationId);
  await phone.getText(t('discover:organisation.emptyMessage')).waitFor();
  await saveScreenshot('organisation-empty');

  const listing = await publishListing(owner, {
    ...profile,
    title:
      'Kulissenbauerinnen und Bühnenhelfer für das generationsübergreifende Stadtteiltheaterfestival gesucht',
    description: 'Wir bauen drei Tage lang Kulissen.\n\nWerkzeug ist da.',
    address:
      'Mehmet Akif Ersoy Kültür Merkezi, Trabzon Bulvarı No. 118, Dulkadiroğlu',
    category: 'culture',
    language: 'de',
    startAt: addHoursToNow(24),
    endAt: addHoursToNow(80),
    hours: 18,
    slots: 1000,
  });
  await phone.launch();
  await phone.getText(listing.title).first().waitFor();
  await saveScreenshot('discover-long-names');

  await phone.openItem('listing', listing.id);
  await phone.getControl(t('discover:translation.translate')).click();
  await saveScreenshot('listing-translated');

  await phone.setFakeState('network', { isConnected: false });
  await saveScreenshot('listing-offline');
});

test('applying', async ({ phone, t, saveScreenshot }) => {
  const owner = await createVerifiedOrganisation();
  const schedule = {
    ...OTHER_CITY,
    startAt: addHoursToNow(24),
    endAt: addHoursToNow(27),
  };
  const acceptedListing = await publishListing(owner, {
    ...schedule,
    title: 'Library story hour',
  });
  const listing = await publishListing(owner, {
    ...schedule,
    title: 'Aşevinde akşam servisi',
    description: 'Her akşam 300 kişiye sıcak yemek ulaştırıyoruz.',
    category: 'food',
    language: 'az',
  });
  const volunteer = await createVolunteer(OTHER_CITY);
  const { data: application } = await applyToListing({
    client: volunteer.client,
    path: { listing_id: acceptedListing.id },
    body: {},
  });
  await updateApplication({
    client: owner.client,
    path: { application_id: application.id },
    body: { status: 'accepted' },
  });
  await phone.launchAs(volunteer);
  await phone.openItem('listing', listing.id);
  await phone.getControl(t('discover:translation.translate')).click();
  await saveScreenshot('listing-translation-unsupported');

  await phone.getControl(t('discover:listing.apply')).click();
  await saveScreenshot('application-form');

  await phone
    .getControl(t('discover:form.messageLabel'), 'textbox')
    .fill('I can bring an apron.');
  await phone.goBack(t);
  await saveScreenshot('application-discard');
  await phone.getControl(t('components:discard.cancel')).click();
  await phone.getControl(t('discover:form.submit')).click();
  await phone.getText(t('discover:sent.title')).waitFor();
  await saveScreenshot('application-sent');
  await phone.getControl(t('discover:sent.done')).click();
  await saveScreenshot('listing-applied');
  await phone.getControl(t('discover:withdraw.action')).click();
  await saveScreenshot('application-withdraw');
  await phone.getControl(t('discover:withdraw.cancel')).click();

  await updateListing({
    client: owner.client,
    path: { listing_id: listing.id },
    body: { status: 'cancelled' },
  });
  await phone.getText(t('common:errors.listing_cancelled')).waitFor();
  await saveScreenshot('listing-cancelled');
});

test('applications', async ({ phone, t, saveScreenshot }) => {
  const account = await createSession(SAMPLE_VOLUNTEER);
  await phone.launchAs(account);
  await phone.getControl(t('discover:applications.title')).click();
  await phone
    .getControl(t('common:applicationStatuses.accepted'))
    .first()
    .waitFor();
  await saveScreenshot('applications');

  for (const status of ['accepted', 'completed', 'rejected'] as const) {
    const { data } = await listApplications({
      client: account.client,
      query: { status: [status] },
    });
    await phone.openItem('application', data.items[0].id);
    await phone.getText(data.items[0].listing.title).waitFor();
    await saveScreenshot(`application-${status}`);
  }
});
