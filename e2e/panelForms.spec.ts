import type { Page } from '@playwright/test';
import { signOut, updateListing } from './generated';
import { createCheckinEvent } from './support/checkin';
import { readSignInMail } from './support/onboarding';
import {
  createVerifiedOrganisation,
  publishListing,
} from './support/organisations';
import { DESKTOP_VIEWPORT } from './support/panel';
import { expect, test } from './support/panelFixtures';

test.use({ viewport: DESKTOP_VIEWPORT });

/** The server handles the next request to `url`, but its response never arrives. */
async function dropNextResponse(page: Page, url: string): Promise<void> {
  await page.route(
    url,
    async route => {
      await route.fetch();
      await route.abort('timedout');
    },
    { times: 1 },
  );
}

test('typed text survives an ended session', async ({ panel, page }) => {
  const { email } = await createVerifiedOrganisation();
  await panel.signIn(email);
  await panel.openPage('communities');
  await panel.getButton('communities:create.title').first().click();
  await panel.getField('communities:name').fill('Night Walkers');
  await page.context().clearCookies();

  await panel.getButton('components:save').click();
  await panel.getButton('signIn:email.submit').click();
  await page.getByLabel('Digit 1').waitFor();
  await page.getByLabel('Digit 1').fill((await readSignInMail(email)).code);
  await page.getByLabel('Digit 1').waitFor({ state: 'hidden' });
  await panel.confirmDialog('components:save');

  await expect(panel.getRow('Night Walkers')).toBeVisible();
});

test('an ended session without typed text opens the sign-in page', async ({
  panel,
  page,
}) => {
  const { client } = await panel.signIn(
    (await createVerifiedOrganisation()).email,
  );
  await panel.openPage('settings');

  await signOut({ client });

  await expect(page).toHaveURL(/sign-in$/);
});

test('a correction after a lost response is saved, without a duplicate', async ({
  panel,
  page,
}) => {
  await panel.signIn((await createVerifiedOrganisation()).email);
  await panel.openPage('communities');
  await panel.getButton('communities:create.title').first().click();
  await panel.getField('communities:name').fill('Nihgt Walkers');
  await dropNextResponse(page, '**/communities');
  await panel.getButton('components:save').click();
  await page.getByRole('alert').waitFor();

  await panel.getField('communities:name').fill('Night Walkers');
  await panel.confirmDialog('components:save');

  await expect(panel.getRow('Walkers')).toHaveText([/Night Walkers/]);
});

test('correcting an announcement after a lost response says that the first one was sent', async ({
  panel,
  page,
}) => {
  const { event, staff } = await createCheckinEvent();
  await panel.signIn(staff.email);
  await panel.openPage(`events/${event.id}`);
  await panel.getButton('announcements:compose.events').click();
  await panel.getField('announcements:body').fill('Meet at gate 2.');
  await dropNextResponse(page, '**/announcements');
  await panel.getButton('announcements:send').click();
  await page.getByRole('alert').waitFor();

  await panel.getField('announcements:body').fill('Meet at gate 3.');
  await panel.getButton('announcements:send').click();

  await expect(page.getByRole('alert')).toContainText(
    'Your earlier attempt went through',
  );
});

test('an edit form starts from a colleague’s latest changes', async ({
  panel,
  page,
}) => {
  const owner = await createVerifiedOrganisation();
  const listing = await publishListing(owner);
  await panel.signIn(owner.email);
  await panel.openPage(`listings/${listing.id}`);
  await page.getByRole('navigation').getByText('Listings').click();
  await panel.getRow(listing.title).waitFor();
  await updateListing({
    client: owner.client,
    path: { listing_id: listing.id },
    body: { address: 'Gate 3' },
  });

  await panel.selectRowAction(
    panel.getRow(listing.title),
    'opportunities:edit',
  );

  await expect(panel.getField('opportunities:fields.address')).toHaveValue(
    'Gate 3',
  );
});

test('Save is in view at the top of a long dialog', async ({ panel, page }) => {
  await panel.signIn('ngo@example.org');
  await panel.openPage('grants');

  await panel.getButton('grants:form.addPrivate').click();

  await expect(
    panel.getButton('components:save', page.getByRole('dialog')),
  ).toBeInViewport({ ratio: 1 });
});

test('the focus returns to a row’s menu after its dialog, and moves to each new page', async ({
  panel,
  page,
}) => {
  await panel.signIn('brand@example.org');
  await panel.openPage('overview');
  await page.getByRole('link', { name: 'Products' }).press('Enter');
  await expect(page.getByRole('main')).toBeFocused();
  const menuButton = panel.getRow('Rain jacket').getByRole('button');

  for (const name of ['Edit product', 'Delete product']) {
    await menuButton.press('Enter');
    await page.getByRole('menuitem', { name }).press('Enter');
    await page.getByRole('dialog').locator(':focus').press('Escape');

    await expect(menuButton).toBeFocused();
  }
});
