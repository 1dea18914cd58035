import AxeBuilder from '@axe-core/playwright';
import path from 'node:path';
import { applyToListing, listManagedEvents } from './generated';
import { createVolunteer } from './support/api';
import { getAward } from './support/checkin';
import { ROOT_DIRECTORY } from './support/environment';
import { publishEvent } from './support/events';
import {
  createVerifiedOrganisation,
  type OrganisationOwner,
  publishListing,
} from './support/organisations';
import { DESKTOP_VIEWPORT } from './support/panel';
import { expect, test } from './support/panelFixtures';

const PHOTO_PATH = path.join(
  ROOT_DIRECTORY,
  'server/damla/website/static/link-preview.png',
);

test.use({ viewport: DESKTOP_VIEWPORT });

let owner: OrganisationOwner;

test.beforeEach(async ({ panel }) => {
  owner = await createVerifiedOrganisation();
  await panel.signIn(owner.email);
});

test('an event is repeated weekly with its cover and map position', async ({
  panel,
  page,
}) => {
  const event = await publishEvent(owner, {
    startAt: '2099-06-01T07:00:00Z',
    endAt: '2099-06-01T09:00:00Z',
  });
  await panel.openPage(`events/${event.id}/edit`);
  await page.locator('input[type=file]').setInputFiles(PHOTO_PATH);
  await page.getByLabel('Map link').fill('geo:40.9819,29.0254');
  await expect(page.getByAltText('Cover photo')).toBeVisible();
  await page.getByRole('button', { name: 'Save' }).click();

  await panel.selectRowAction(
    page.getByRole('main'),
    'opportunities:duplicate',
  );
  await page.getByLabel('Start date').click();
  await page.getByRole('button', { name: 'Later' }).click();
  await page.getByRole('button', { name: /^15 / }).click();
  await panel.getField('opportunities:repeat.label').click();
  await page.getByRole('option', { name: 'for 3 weeks' }).click();
  await page.getByRole('button', { name: 'Publish' }).click();

  await expect(panel.getRow('10:00 – 12:00')).toHaveCount(4);
  const { data } = await listManagedEvents({
    client: owner.client,
    path: { organisation_id: owner.organisationId },
  });
  expect(data.items).toMatchObject(
    Array(4).fill({ lat: 40.9819, coverUrl: expect.any(String) }),
  );
});

test('a refusal by the server appears beside its field, and leaving asks first', async ({
  panel,
  page,
}) => {
  const listing = await publishListing(owner, {
    startAt: '2099-06-01T07:00:00Z',
    endAt: '2099-06-01T09:00:00Z',
  });
  await panel.openPage(`listings/${listing.id}/edit`);
  await page.getByLabel('End time').fill('08:00');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByRole('region', { name: 'When' })).toContainText(
    'The end must be after the start.',
  );

  await page.getByRole('link', { name: 'Team' }).click();
  await panel.confirmDialog('components:discard.cancel');

  await expect(page.getByLabel('End time')).toHaveValue('08:00');
});

test('an application that arrives live is accepted and completed', async ({
  panel,
}) => {
  const listing = await publishListing(owner);
  const volunteer = await createVolunteer();
  await panel.openPage(`listings/${listing.id}`);
  await applyToListing({
    client: volunteer.client,
    path: { listing_id: listing.id },
    body: {},
  });

  const row = panel.getRow(volunteer.user.displayName);
  await panel.getButton('applicants:accepted.action', row).click();
  await panel.getButton('applicants:completed.action', row).click();
  await panel.confirmDialog('applicants:completed.action');

  expect(await getAward(volunteer)).toEqual({
    points: listing.points,
    certificateCount: 1,
  });
});

test('applicants are accepted in bulk, and the listing is then cancelled', async ({
  panel,
  page,
}) => {
  const listing = await publishListing(owner, { slots: 2 });
  for (const displayName of ['Amina Bello', 'Jonas Weiß']) {
    const { client } = await createVolunteer({ displayName });
    await applyToListing({
      client,
      path: { listing_id: listing.id },
      body: {},
    });
  }
  await panel.openPage('applicants');
  await page.getByLabel('Select everyone shown').check();
  await page.getByRole('button', { name: 'Accept (2)' }).click();
  await panel.confirmDialog('applicants:accepted.action');
  await page.getByRole('link', { name: 'Listings' }).click();
  await expect(panel.getRow(listing.title)).toContainText('2 of 2');

  await panel.confirmRowAction(
    panel.getRow(listing.title),
    'opportunities:listings.cancel',
  );

  await expect(panel.getRow(listing.title)).toContainText('Cancelled');
});

test('a closed listing refuses applications until it is reopened', async ({
  panel,
}) => {
  const listing = await publishListing(owner);
  const { client } = await createVolunteer();
  const request = { client, path: { listing_id: listing.id }, body: {} };
  const row = panel.getRow(listing.title);
  await panel.openPage('listings');

  await panel.selectRowAction(row, 'opportunities:listings.close');
  await expect(row).toContainText('Closed');
  await expect(applyToListing(request)).rejects.toHaveProperty('status', 409);
  await panel.selectRowAction(row, 'opportunities:listings.reopen');
  await expect(row).toContainText('Open');

  expect((await applyToListing(request)).data.status).toBe('pending');
});

test('a listing is linked to an event that is found by its title', async ({
  panel,
  page,
}) => {
  const listing = await publishListing(owner);
  const event = await publishEvent(owner);
  await panel.openPage(`listings/${listing.id}/edit`);

  await panel.getField('opportunities:fields.event').fill(event.title);
  await page.getByRole('option', { name: event.title }).click();
  await page.getByRole('button', { name: 'Save' }).click();
  await page.getByRole('link', { name: 'Open the linked event' }).click();

  await expect(page.getByRole('heading', { level: 1 })).toHaveText(event.title);
});

test('a logo of the wrong type or size gets a clear refusal', async ({
  panel,
  page,
}) => {
  await panel.openPage('settings');
  const cases = [
    {
      name: 'logo.pdf',
      byteCount: 10,
      expectedMessage: 'We can’t read this file',
    },
    {
      name: 'large.png',
      byteCount: 10 * 1024 * 1024 + 1,
      expectedMessage: 'This file is too large',
    },
    {
      name: 'corrupt.png',
      byteCount: 10,
      expectedMessage: 'We can’t read this file',
    },
  ];

  for (const { name, byteCount, expectedMessage } of cases) {
    await page.locator('input[type=file]').setInputFiles({
      name,
      mimeType: 'image/png',
      buffer: Buffer.alloc(byteCount),
    });
    await expect(page.getByRole('alert')).toContainText(expectedMessage);
  }
});

test('the overview, a table, a form and an event have no accessibility violation', async ({
  panel,
  page,
}) => {
  await panel.signIn('ngo@example.org');
  await panel.openPage('events');
  const eventUrl = await panel
    .getRow('Check-in open')
    .getByRole('link')
    .getAttribute('href');
  const eventPath = `events/${path.basename(eventUrl!)}`;
  for (const pagePath of [
    'overview',
    'applicants',
    'listings/new',
    eventPath,
  ]) {
    await panel.openPage(pagePath);
    const { violations } = await new AxeBuilder({ page }).analyze();
    const failures = violations.flatMap(({ id, nodes }) =>
      nodes.map(node => `${id}: ${node.html}`),
    );
    expect.soft(failures, pagePath).toEqual([]);
  }
});

test('a title without spaces leaves its row’s menu in view', async ({
  panel,
}) => {
  const { title } = await publishListing(owner, { title: 'W'.repeat(120) });

  await panel.openPage('listings');

  await expect(panel.getRow(title).getByRole('button')).toBeInViewport();
});
