import { acceptInvitation, inviteMember } from './generated';
import { createEmailAddress, createVolunteer } from './support/api';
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

test('an owner makes a coordinator an owner, and then leaves', async ({
  panel,
  page,
}) => {
  const owner = await createVerifiedOrganisation();
  const { client, email } = await createVolunteer();
  const { data: invitation } = await inviteMember({
    client: owner.client,
    path: { organisation_id: owner.organisationId },
    body: { email },
  });
  await acceptInvitation({ client, path: { invitation_id: invitation.id } });
  await panel.signIn(owner.email);
  await panel.openPage('team');

  await panel.confirmRowAction(panel.getRow(email), 'team:changeRole.owner');
  await expect(panel.getRow(email)).toContainText('Owner');
  await panel.confirmRowAction(panel.getRow(owner.email), 'team:leave.action');

  await expect(page.getByText('Welcome to Damla')).toBeVisible();
});

test('an owner joins a second organisation and switches back', async ({
  panel,
  page,
}) => {
  const { email } = await createVerifiedOrganisation({ name: 'River Watch' });
  const inviter = await createVerifiedOrganisation({ name: 'Book Bridge' });
  await inviteMember({
    client: inviter.client,
    path: { organisation_id: inviter.organisationId },
    body: { email },
  });
  const switcher = page.getByTitle('Switch organisation');
  await panel.signIn(email);
  await panel.openPage('team');

  await switcher.click();
  await page.getByRole('menuitem', { name: 'Your invitations' }).click();
  await page.getByRole('button', { name: 'Join' }).click();
  await expect(switcher).toContainText('Book Bridge');
  await switcher.click();
  await page.getByRole('menuitem', { name: 'River Watch' }).click();
  await expect(switcher).toContainText('River Watch');
  await page.getByRole('link', { name: 'Team' }).click();

  await expect(panel.getRow(email)).toContainText('Owner');
});

test('Enter picks the city that matches best', async ({ panel, page }) => {
  await panel.signIn((await createVerifiedOrganisation()).email);
  await panel.openPage('settings');
  const cityField = panel.getField('components:city.label');

  await cityField.fill('ankar');
  await expect(page.locator('[data-combobox-selected]')).toContainText(
    'Ankara',
  );
  await cityField.press('Enter');

  await expect(cityField).toHaveValue('Ankara');
});

test('the dialog tells the last owner why they cannot leave', async ({
  panel,
  page,
}) => {
  const { email } = await panel.signIn(
    (await createVerifiedOrganisation()).email,
  );
  await panel.openPage('team');

  await panel.selectRowAction(panel.getRow(email), 'team:leave.action');
  await panel.getButton('team:leave.action').click();

  await expect(page.getByRole('dialog')).toContainText('at least one owner');
});

test('an expired link offers only a new one', async ({ panel, page }) => {
  await panel.open('sign-in#token=expired');

  await panel.getButton('signIn:submit').click();

  await expect(
    page.getByRole('link', { name: 'Get a new link' }),
  ).toBeVisible();
  await expect(panel.getButton('signIn:submit')).toBeHidden();
});

test('city names follow a change of language', async ({ panel, page }) => {
  await panel.signIn('ngo@example.org');
  await panel.openPage('listings');

  await panel.getButton('components:language').click();
  await page.getByRole('menuitem', { name: 'Русский' }).click();

  await expect(page.getByRole('table')).toContainText('Стамбул');
});
