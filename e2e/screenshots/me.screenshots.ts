import { createSession } from '../support/api';
import { test } from '../support/fixtures';

test('Me tab', async ({ phone, t, saveScreenshot }) => {
  await phone.launchAs(await createSession('deniz@example.org'));
  await phone.getControl(t('shell:tabs.Me'), 'tab').click();
  await saveScreenshot('me');

  await phone.setFakeState('network', { isConnected: false });
  await saveScreenshot('me-offline');

  await phone.getControl(t('me:signOut.action')).click();
  await saveScreenshot('me-sign-out');
});
