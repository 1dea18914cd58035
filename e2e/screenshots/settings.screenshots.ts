import { setBloodType } from '../generated';
import { createSession, createVolunteer } from '../support/api';
import { test } from '../support/fixtures';
import { openSettings } from '../support/settings';

test('settings', async ({ phone, t, saveScreenshot }) => {
  const account = await createSession('deniz@example.org');
  await phone.launchAs(account);
  await openSettings(phone, t);
  await saveScreenshot('settings');

  await phone.getControl(t('settings:profile.summary')).click();
  await saveScreenshot('settings-profile');
  await phone.goBack(t);

  await phone.getControl(account.email).click();
  await saveScreenshot('settings-sign-out');
  await phone.getControl(t('me:signOut.cancel')).click();

  await phone.getControl(t('settings:deletion.title')).click();
  await saveScreenshot('settings-deletion');

  await phone.getControl(t('settings:deletion.action')).click();
  await saveScreenshot('settings-deletion-confirmation');
});

test('blood type and appearance', async ({ phone, t, saveScreenshot }) => {
  const volunteer = await createVolunteer({ healthConsent: true });
  await setBloodType({
    client: volunteer.client,
    body: { bloodType: 'B-', source: 'health' },
  });
  await phone.launchAs(volunteer);
  await openSettings(phone, t);
  await phone.getControl(t('settings:health.allowed')).click();
  await saveScreenshot('settings-blood-type');

  await phone.getControl(t('pickers:bloodType.unknown'), 'radio').click();
  await phone.setFakeState('network', { isConnected: false });
  await saveScreenshot('settings-blood-type-offline');

  await openSettings(phone, t);
  await phone.getControl(t('settings:appearance.title')).click();
  await saveScreenshot('settings-appearance');
});
