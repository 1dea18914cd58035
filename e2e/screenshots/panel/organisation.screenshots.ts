import { inviteMember } from '../../generated';
import { createEmailAddress } from '../../support/api';
import { createVerifiedOrganisation } from '../../support/organisations';
import { expect, test } from '../../support/panelFixtures';

test('sign-in', async ({ panel, page, saveScreenshot }) => {
  await panel.open();
  await panel.getField('signIn:email.label').fill(createEmailAddress());
  await saveScreenshot('sign-in');

  await panel.getButton('signIn:email.submit').click();
  await page
    .getByLabel(panel.t('signIn:code.digit', { position: 1 }))
    .fill('000000');
  await expect(page.getByRole('alert')).toBeVisible();
  await saveScreenshot('sign-in-code-wrong');

  await panel.open('sign-in#token=expired');
  await panel.getButton('signIn:submit').click();
  await expect(page.getByText(panel.t('signIn:link.requestNew'))).toBeVisible();
  await saveScreenshot('sign-in-link-expired');
});

test('registration', async ({ panel, page, saveScreenshot }) => {
  await panel.signIn(createEmailAddress());
  await panel.open();
  await panel.waitForContent();
  await saveScreenshot('welcome');

  await page
    .getByRole('link', { name: panel.t('organisation:register.title') })
    .click();
  await panel.getButton('organisation:register.submit').click();
  await saveScreenshot('register-errors');
});

test('received invitations', async ({ panel, saveScreenshot }) => {
  const { client, organisationId } = await createVerifiedOrganisation();
  const { email } = await panel.signIn(createEmailAddress());
  await inviteMember({
    client,
    path: { organisation_id: organisationId },
    body: { email },
  });
  await panel.open();
  await panel.waitForContent();
  await saveScreenshot('invitations');

  await panel.getButton('organisation:invitations.decline').click();
  await expect(panel.page.getByRole('table')).toBeHidden();
  await saveScreenshot('invitations-empty');
});

test('team and settings', async ({ panel, saveScreenshot }) => {
  await panel.signIn('ngo@example.org');
  await panel.openPage('settings');
  await saveScreenshot('settings');

  await panel.openPage('team');
  await saveScreenshot('team');

  await panel.getButton('team:invite.title').click();
  await panel.getField('team:email').fill('mert@example.org');
  await saveScreenshot('team-invite');

  await panel.getButton('components:cancel').click();
  await saveScreenshot('discard-dialog');
});

test('coordinator', async ({ panel, saveScreenshot }) => {
  await panel.signIn('coordinator@example.org');
  await panel.openPage('settings');
  await saveScreenshot('settings-coordinator');
});

test('ended session', async ({ panel, page, context, saveScreenshot }) => {
  await panel.signIn((await createVerifiedOrganisation()).email);
  await panel.openPage('settings');
  await panel.getField('organisation:fields.website').fill('river.example');
  await context.clearCookies();
  await panel.getButton('components:save').click();
  await page.getByRole('dialog').waitFor();
  await saveScreenshot('session-ended');

  await panel.getButton('signIn:email.submit').click();
  await panel.getButton('signIn:submit').waitFor();
  await saveScreenshot('session-ended-code');
});
