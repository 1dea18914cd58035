import { test } from '../../support/panelFixtures';

test('communities', async ({ page, panel, saveScreenshot }) => {
  await panel.signIn('ngo@example.org');
  await panel.openPage('communities');
  await saveScreenshot('communities');

  await page.getByRole('link', { name: 'Kadıköy Shore Keepers' }).click();
  await panel.getButton('communities:edit.action').waitFor();
  await panel.waitForContent();
  await saveScreenshot('community');

  await panel.getButton('communities:edit.action').click();
  await saveScreenshot('community-form');
});

test('no communities', async ({ panel, saveScreenshot }) => {
  await panel.signIn('paw-harbour@example.org');
  await panel.openPage('communities');
  await saveScreenshot('communities-empty');
});
