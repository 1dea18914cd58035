import { applyToListing } from '../../generated';
import { createVolunteer } from '../../support/api';
import {
  createVerifiedOrganisation,
  publishListing,
} from '../../support/organisations';
import { expect, test } from '../../support/panelFixtures';

const LIST_PAGES = [
  'overview',
  'listings',
  'applicants',
  'events',
  'certificates',
];

test('lists', async ({ panel, page, saveScreenshot }) => {
  await panel.signIn('ngo@example.org');
  for (const pagePath of LIST_PAGES) {
    await panel.openPage(pagePath);
    await saveScreenshot(pagePath);
  }

  await panel.selectRowAction(
    panel.getRow(panel.t('certificates:valid')).first(),
    'certificates:revoke.action',
  );
  await saveScreenshot('certificate-revoke');

  await page.keyboard.press('Escape');
  await page.getByRole('searchbox').fill('zeppelin');
  await expect(
    page.getByText(panel.t('components:noResults.title')),
  ).toBeVisible();
  await saveScreenshot('no-results');

  await panel.signIn('brand@example.org');
  await panel.openPage('overview');
  await saveScreenshot('overview-brand');
});

test('empty lists', async ({ panel, saveScreenshot }) => {
  await panel.signIn((await createVerifiedOrganisation()).email);
  for (const pagePath of LIST_PAGES) {
    await panel.openPage(pagePath);
    await saveScreenshot(`${pagePath}-empty`);
  }
});

test('details and forms', async ({ panel, page, saveScreenshot }) => {
  await panel.signIn('ngo@example.org');
  for (const kind of ['listing', 'event']) {
    await panel.openPage(`${kind}s`);
    await page.getByRole('table').getByRole('link').first().click();
    await expect(
      panel.getButton(`announcements:compose.${kind}s`),
    ).toBeVisible();
    await panel.waitForContent();
    await saveScreenshot(kind, { fullPage: true });

    await page.goto(`${page.url()}/edit`);
    await expect(panel.getField('opportunities:fields.title')).toBeVisible();
    await saveScreenshot(`${kind}-edit`, { fullPage: true });
  }

  await panel.openPage('listings/new');
  await panel
    .getField('opportunities:fields.position')
    .fill('https://maps.example/short');
  await panel.getButton('opportunities:publish').click();
  await saveScreenshot('listing-new-errors', { fullPage: true });

  await panel.getField('opportunities:fields.startDate').click();
  await saveScreenshot('date-picker');
});

test('bulk decision', async ({ panel, page, saveScreenshot }) => {
  const owner = await createVerifiedOrganisation();
  const listing = await publishListing(owner);
  for (const displayName of ['Çağrı Işık', 'ليلى حداد', 'Gergő Szűcs']) {
    const { client } = await createVolunteer({
      displayName,
      skills: ['cooking', 'driving'],
    });
    await applyToListing({
      client,
      path: { listing_id: listing.id },
      body: { message: 'I live nearby and can bring a van.' },
    });
  }
  await panel.signIn(owner.email);
  await panel.openPage(`listings/${listing.id}`);
  await panel.getField('applicants:selectAll').check();
  await saveScreenshot('applicants-selected');

  await page
    .getByRole('button', {
      name: `${panel.t('applicants:accepted.action')} (3)`,
    })
    .click();
  await saveScreenshot('applicants-confirm');
});
