import { createSession, createVolunteer } from '../support/api';
import { createDonor, publishBloodRequest } from '../support/blood';
import { API_URL } from '../support/environment';
import { test } from '../support/fixtures';
import {
  getNotificationBanner,
  launchWithNotifications,
} from '../support/notifications';

test('inbox', async ({ phone, t, saveScreenshot }) => {
  await launchWithNotifications(
    phone,
    await createSession('deniz@example.org'),
  );
  await publishBloodRequest(await createVolunteer(), {
    hospitalName: 'Bosphorus Hospital',
  });
  await getNotificationBanner(phone).waitFor();
  await saveScreenshot('notification-banner');

  await phone.setFakeState('notifications', { displayed: [] });

  await phone.getControl(t('inbox:title')).click();
  await phone.getText('Bosphorus Hospital').first().waitFor();
  await saveScreenshot('inbox');

  await phone.setFakeState('network', { isConnected: false });
  await saveScreenshot('inbox-offline');
});

test('inbox of a staff member', async ({ phone, t, saveScreenshot }) => {
  await phone.launchAs(await createSession('ngo@example.org'));
  await phone.getControl(t('inbox:title')).click();
  await phone.getText(t('inbox:inPanel')).first().waitFor();
  await saveScreenshot('inbox-staff');
});

test('notification type from a newer server', async ({
  phone,
  t,
  saveScreenshot,
}) => {
  const item = {
    id: '1',
    type: 'not_yet_released',
    itemType: 'not_yet_released',
    itemId: '1',
    title: 'Moda shore clean-up',
    createdAt: new Date().toISOString(),
    isRead: true,
  };
  await phone.page.route(`${API_URL}/notifications`, route =>
    route.fulfill({ json: { items: [item], nextCursor: null } }),
  );
  await phone.launchAs(await createVolunteer());
  await phone.getControl(t('inbox:title')).click();
  await phone.getText(t('common:notifications.unknownTitle')).waitFor();
  await saveScreenshot('inbox-unknown-type');
});

test('empty inbox and denied permission', async ({
  phone,
  t,
  saveScreenshot,
}) => {
  await phone.launchAs(await createVolunteer());
  await phone.setFakeState('notifications', { permissionStatus: 'denied' });
  await phone.getControl(t('inbox:title')).click();
  await phone.getText(t('inbox:empty.title')).waitFor();
  await saveScreenshot('inbox-empty');

  await phone.getControl(t('inbox:empty.action')).click();
  await phone.getText(t('inbox:pause.start')).waitFor();
  await saveScreenshot('alert-preferences-denied');
});

for (const failure of ['pending', 'error'] as const) {
  test(`inbox request ${failure}`, async ({ phone, t, saveScreenshot }) => {
    await phone.breakRequests('/notifications', failure);
    await phone.breakRequests('/me/alerts', failure);
    await phone.launchAs(await createVolunteer());
    await phone.getControl(t('inbox:title')).click();
    await saveScreenshot(`inbox-${failure}`);
    await phone.getControl(t('inbox:preferences.title')).click();
    await saveScreenshot(`alert-preferences-${failure}`);
  });
}

test('alert preferences', async ({ phone, t, saveScreenshot }) => {
  // A donor of this type is not alerted by the requests of other tests.
  await launchWithNotifications(phone, await createDonor('AB+'));
  await phone.getControl(t('inbox:title')).click();
  await phone.getControl(t('inbox:preferences.title')).click();
  await phone.getText(t('inbox:pause.start')).waitFor();
  await saveScreenshot('alert-preferences');

  await phone.setFakeState('network', { isConnected: false });
  await saveScreenshot('alert-preferences-offline');
  await phone.setFakeState('network', { isConnected: true });

  await phone.getControl(t('inbox:pause.start')).click();
  await phone.getControl(t('inbox:pause.resume')).waitFor();
  await phone.getControl(t('inbox:connection.title'), 'switch').click();
  await saveScreenshot('alert-preferences-paused');
});

test('report and block', async ({ phone, t, saveScreenshot }) => {
  const request = await publishBloodRequest(await createVolunteer(), {
    city: 'kars-tr',
  });
  await phone.launchAs(await createVolunteer());
  await phone.openItem('blood-request', request.id);
  await phone.getControl(t('moderation:report.actions.blood_request')).click();
  await phone
    .getControl(t('common:reportReasons.asks_for_money'), 'radio')
    .click();
  await saveScreenshot('report-form');

  await phone.getControl(t('moderation:report.submit')).click();
  await phone.getControl(t('moderation:block.action')).click();
  await saveScreenshot('block-dialog');
});

for (const [name, email, expectedKey] of [
  ['blocked-users', 'deniz@example.org', 'moderation:blocked.unblock'],
  ['blocked-users-empty', 'leyla@example.org', 'moderation:blocked.emptyTitle'],
]) {
  test(name, async ({ phone, t, saveScreenshot }) => {
    await phone.launchAs(await createSession(email));
    await phone.getControl(t('shell:tabs.Me'), 'tab').click();
    await phone.getControl(t('me:openSettings')).click();
    await phone.getControl(t('settings:blockedUsers')).click();
    await phone.getText(t(expectedKey)).waitFor();
    await saveScreenshot(name);
  });
}
