import { test } from '../../support/panelFixtures';

test('administration', async ({ panel, page, saveScreenshot }) => {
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
