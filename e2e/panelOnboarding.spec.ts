import { createEmailAddress } from './support/api';
import { createVerifiedOrganisation } from './support/organisations';
import { DESKTOP_VIEWPORT } from './support/panel';
import { expect, test } from './support/panelFixtures';
import { requestSignInMail } from './support/panelSignIn';

test.use({ viewport: DESKTOP_VIEWPORT });

test('an invited coordinator signs in by link and joins', async ({
  panel,
  page,
}) => {
  const email = createEmailAddress();
  await panel.signIn((await createVerifiedOrganisation()).email);
  await panel.openPage('team');
  await panel.getButton('team:invite.title').click();
  await panel.getField('team:email').fill(email);
  await panel.confirmDialog('team:invite.submit');
  await page.getByTitle('Your account').click();
  await page.getByRole('menuitem', { name: 'Sign out' }).click();

  const { link } = await requestSignInMail(panel, email);
  await page.goto(link);
  await expect(page.getByText('One more click')).toBeVisible();
  await page.getByRole('button', { name: 'Sign in' }).click();
  await page.getByRole('button', { name: 'Join' }).click();
  await expect(page.getByRole('heading', { name: 'Overview' })).toBeVisible();
  await page.getByRole('link', { name: 'Team' }).click();

  await expect(panel.getRow(email)).toContainText('Coordinator');
});
