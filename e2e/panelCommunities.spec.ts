import { joinCommunity } from './generated';
import { createVolunteer } from './support/api';
import { createVerifiedOrganisation } from './support/organisations';
import { DESKTOP_VIEWPORT } from './support/panel';
import { expect, test } from './support/panelFixtures';

test.use({ viewport: DESKTOP_VIEWPORT });

test('an organisation creates, manages and deletes a community', async ({
  page,
  panel,
}) => {
  await panel.signIn((await createVerifiedOrganisation()).email);
  await panel.openPage('communities');
  await panel.getButton('communities:create.title').first().click();
  await panel.getField('communities:name').fill('Night Walkers');
  await panel.confirmDialog('components:save');

  const joinCode = page.getByText(/^[0-9A-Z]{8}$/);
  const code = await joinCode.innerText();
  const { client } = await createVolunteer({ displayName: 'Çağrı Işık' });
  await joinCommunity({ client, body: { code } });
  await page.getByRole('link', { name: 'Night Walkers' }).click();
  await panel.confirmRowAction(
    panel.getRow('Çağrı Işık'),
    'communities:remove.action',
  );
  await expect(page.getByText('No members yet')).toBeVisible();

  await panel.getButton('communities:rotate.action').click();
  await panel.confirmDialog('communities:rotate.action');
  await expect(joinCode).not.toHaveText(code);

  await panel.confirmRowAction(
    page.getByRole('main'),
    'communities:delete.action',
  );
  await expect(page.getByText('Bring your volunteers together')).toBeVisible();
});
