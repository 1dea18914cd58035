import {
  applyToListing,
  listApplications,
  updateApplication,
} from './generated';
import { type Account, createVolunteer } from './support/api';
import { expect, test } from './support/fixtures';
import {
  createVerifiedOrganisation,
  publishListing,
} from './support/organisations';

async function getApplicationStatuses({ client }: Account) {
  const { data } = await listApplications({ client });
  return data.items.map(application => application.status);
}

test('applying creates a pending application, and Withdraw withdraws it', async ({
  phone,
}) => {
  const listing = await publishListing(await createVerifiedOrganisation(), {
    city: 'edirne-tr',
  });
  const volunteer = await createVolunteer({ city: 'edirne-tr' });
  await phone.launchAs(volunteer);

  await phone.getText(listing.title).click();
  await phone.getControl('Apply').click();
  await phone.getControl('Send application').click();
  await phone.getControl('Done').click();

  await expect(phone.getText('Pending')).toBeVisible();
  expect(await getApplicationStatuses(volunteer)).toEqual(['pending']);

  await phone.getControl('Withdraw').click();
  await phone.getControl('Yes, withdraw').click();

  await expect(phone.getControl('Apply')).toBeEnabled();
  expect(await getApplicationStatuses(volunteer)).toEqual(['withdrawn']);
});

test('a cold start without the server shows cached listings and disables Apply', async ({
  phone,
}) => {
  const listing = await publishListing(await createVerifiedOrganisation(), {
    city: 'sivas-tr',
  });
  await phone.launchAs(await createVolunteer({ city: 'sivas-tr' }));
  await phone.waitUntilStored(listing.title);

  await phone.breakRequests('/', 'unreachable');
  await phone.launch();

  await expect(phone.getText(/You.re offline/)).toBeVisible();
  await phone.getText(listing.title).click();
  await expect(phone.getControl('Apply')).toBeDisabled();
});

test('an acceptance appears without a refresh', async ({ phone }) => {
  const owner = await createVerifiedOrganisation();
  const listing = await publishListing(owner, { city: 'rize-tr' });
  const volunteer = await createVolunteer();
  const { data: application } = await applyToListing({
    client: volunteer.client,
    path: { listing_id: listing.id },
    body: {},
  });
  await phone.launchAs(volunteer);
  await phone.openItem('application', application.id);
  await expect(phone.getText('In review')).toBeVisible();

  await updateApplication({
    client: owner.client,
    path: { application_id: application.id },
    body: { status: 'accepted' },
  });

  await expect(phone.getText('You were accepted')).toBeVisible();
});
