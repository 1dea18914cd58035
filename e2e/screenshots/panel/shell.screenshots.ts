import { expect, test } from '../../support/panelFixtures';

const LISTINGS_URL = /\/manage\/organisations\/[^/]+\/listings/;

test.beforeEach(({ panel }) => panel.signIn('ngo@example.org'));

test('loading, error, offline and not found', async ({
  panel,
  page,
  context,
  saveScreenshot,
}) => {
  await page.route(LISTINGS_URL, () => {});
  await panel.open(panel.getPagePath('listings'));
  await expect(page.getByRole('table')).toBeVisible();
  await saveScreenshot('loading');

  await page.route(LISTINGS_URL, route => route.abort());
  await panel.openPage('listings');
  await saveScreenshot('error');

  await panel.open('unknown');
  await panel.waitForContent();
  await saveScreenshot('not-found');

  await panel.openPage('team');
  await context.setOffline(true);
  await saveScreenshot('offline');
});

test('menus', async ({ panel, page, saveScreenshot }) => {
  await panel.openPage('team');
  if (await panel.getButton('shell:menu').isVisible()) {
    await panel.getButton('shell:menu').click();
  }
  for (const menuName of ['switcher', 'account']) {
    await page
      .getByTitle(panel.t(`shell:${menuName}.label`))
      .filter({ visible: true })
      .click();
    await saveScreenshot(`${menuName}-menu`);
  }
});
