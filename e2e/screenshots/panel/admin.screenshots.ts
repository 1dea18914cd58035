import { reportContent } from '../../generated';
import { createVolunteer } from '../../support/api';
import {
  createVerifiedOrganisation,
  publishListing,
} from '../../support/organisations';
import { test } from '../../support/panelFixtures';

test('administration', async ({ panel, page, saveScreenshot }) => {
  const listing = await publishListing(await createVerifiedOrganisation());
  await reportContent({
    client: (await createVolunteer()).client,
    body: {
      itemType: 'listing',
      itemId: listing.id,
      reason: 'asks_for_money',
      details: 'They asked me for a fee at the door.',
    },
  });
  await panel.signIn('admin@example.org');
  const pathsByName = {
    verification: 'verification',
    verified: 'verification?filter=verified',
    accounts: 'accounts',
    'reports-empty': 'reports?filter=removed',
    reports: 'reports',
  };
  for (const [name, path] of Object.entries(pathsByName)) {
    await panel.open(`admin/${path}`);
    await panel.waitForContent();
    await saveScreenshot(`admin-${name}`);
  }

  await panel.selectRowAction(
    page.getByRole('row').last(),
    'admin:removeContent.action',
  );
  await saveScreenshot('admin-remove-content');
});
