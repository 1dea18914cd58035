import { getListing, getMe, reportContent } from './generated';
import { createVolunteer } from './support/api';
import {
  createVerifiedOrganisation,
  publishListing,
} from './support/organisations';
import { DESKTOP_VIEWPORT } from './support/panel';
import { expect, test } from './support/panelFixtures';

const RESOLUTIONS = [
  { actionName: 'dismiss', reportStatus: 'dismissed', expectedHttpStatus: 200 },
  {
    actionName: 'removeContent',
    reportStatus: 'removed',
    expectedHttpStatus: 404,
  },
];

test.use({ viewport: DESKTOP_VIEWPORT });

test.beforeEach(({ panel }) => panel.signIn('admin@example.org'));

for (const { actionName, reportStatus, expectedHttpStatus } of RESOLUTIONS) {
  test(`a listing answers ${expectedHttpStatus} once its report is resolved as ${reportStatus}`, async ({
    panel,
  }) => {
    const listing = await publishListing(await createVerifiedOrganisation());
    const { client } = await createVolunteer();
    await reportContent({
      client,
      body: {
        itemType: 'listing',
        itemId: listing.id,
        reason: 'asks_for_money',
      },
    });
    const row = panel.getRow(listing.title);
    await panel.open('admin/reports');

    await panel.confirmRowAction(row, `admin:${actionName}.action`);

    await expect(row).toBeHidden();
    await panel.getButton(`common:reportStatuses.${reportStatus}`).click();
    await expect(row).toBeVisible();
    const response = await getListing({
      client,
      path: { listing_id: listing.id },
      validateStatus: null,
    });
    expect(response.status).toBe(expectedHttpStatus);
  });
}

test('a suspended account is signed out, and can be reinstated', async ({
  panel,
  page,
}) => {
  const { client, email } = await createVolunteer();
  const row = panel.getRow(email);
  await panel.open('admin/accounts');
  await page.getByRole('searchbox').fill(email);
  await expect(page.locator('tbody tr')).toHaveCount(1);

  await panel.confirmRowAction(row, 'admin:suspend.action');
  await expect(row).toContainText('Suspended');
  await expect(getMe({ client })).rejects.toHaveProperty('status', 401);
  await panel.confirmRowAction(row, 'admin:reinstate.action');

  await expect(row).toContainText('Active');
});
