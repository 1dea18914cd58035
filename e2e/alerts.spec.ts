import {
  listReports,
  removeReportedContent,
  updateAlertPreferences,
} from './generated';
import {
  type Account,
  createSession,
  createVolunteer,
  waitForMail,
} from './support/api';
import {
  createDonor,
  fillRequestForm,
  publishBloodRequest,
} from './support/blood';
import { expect, test } from './support/fixtures';
import {
  getDisplayedText,
  getNotificationBanner,
  launchWithNotifications,
} from './support/notifications';
import {
  createUniqueName,
  createVerifiedOrganisation,
  publishListing,
} from './support/organisations';

/** An O− donor whom the calls of other tests, in other cities, do not reach. */
async function createLocalDonor(city: string): Promise<Account> {
  const donor = await createDonor('0-', { city });
  await updateAlertPreferences({
    client: donor.client,
    body: { scope: 'own_city' },
  });
  return donor;
}

async function publishCall(city: string): Promise<string> {
  const request = await publishBloodRequest(await createVolunteer({ city }));
  return request.hospitalName;
}

test('an O− donor is notified of an A+ request, and the notification opens it', async ({
  phone: donorPhone,
  secondPhone: requesterPhone,
  t,
}) => {
  const hospitalName = createUniqueName('Harbour Hospital');
  await launchWithNotifications(donorPhone, await createLocalDonor('sinop-tr'));
  await requesterPhone.launchAs(await createVolunteer({ city: 'sinop-tr' }));

  await requesterPhone.getControl('Blood', 'tab').click();
  await requesterPhone.getControl('Create request').click();
  await fillRequestForm(requesterPhone, t, hospitalName);
  await requesterPhone.getControl('Review call').click();
  await requesterPhone.getControl('Publish and alert donors').click();

  const banner = getNotificationBanner(donorPhone);
  await expect(banner).toContainText('A+ blood needed in Sinop');
  await banner.click();
  await expect(donorPhone.getControl('I can help')).toBeVisible();
  await expect(donorPhone.getText(hospitalName)).toBeVisible();
});

test('a call missed offline appears on reconnection, and not again after a restart', async ({
  phone,
}) => {
  await launchWithNotifications(phone, await createLocalDonor('artvin-tr'));
  await phone.setFakeState('network', { isConnected: false });
  const missedHospital = await publishCall('artvin-tr');

  await phone.setFakeState('network', { isConnected: true });
  await expect.poll(() => getDisplayedText(phone)).toContain(missedHospital);

  await phone.setFakeState('notifications', { displayed: [] });
  await phone.page.goto('about:blank');
  const laterHospital = await publishCall('artvin-tr');
  await phone.launch();
  await expect.poll(() => getDisplayedText(phone)).toContain(laterHospital);
  expect(await getDisplayedText(phone)).not.toContain(missedHospital);
});

test('after another user signs in, the phone shows nothing of the previous one', async ({
  phone,
}) => {
  await launchWithNotifications(phone, await createLocalDonor('bolu-tr'));
  const { sessionToken } = await createLocalDonor('kars-tr');
  await phone.page.evaluate(async token => {
    await window.preview.runtime.auth.signOut();
    await window.preview.runtime.auth.signIn(token);
  }, sessionToken);

  const previousUsersHospital = await publishCall('bolu-tr');
  const currentUsersHospital = await publishCall('kars-tr');

  await expect
    .poll(() => getDisplayedText(phone))
    .toContain(currentUsersHospital);
  expect(await getDisplayedText(phone)).not.toContain(previousUsersHospital);
});

test('a donor chooses e-mail, receives a call, and unsubscribes by its link', async ({
  phone,
  page,
}) => {
  const donor = await createLocalDonor('burdur-tr');
  const mailSwitch = phone.getControl('Also e-mail me', 'switch');
  async function openPreferences() {
    await phone.getControl('Notifications').click();
    await phone.getControl('Notification settings').click();
  }
  await phone.launchAs(donor);
  await openPreferences();
  const update = page.waitForResponse(
    response => response.request().method() === 'PATCH',
  );
  await mailSwitch.click();
  await update;

  const hospitalName = await publishCall('burdur-tr');
  const { text } = await waitForMail(donor.email);
  expect(text).toContain(hospitalName);

  await page.goto(text.match(/\S+\/unsubscribe\/\S+/)![0]);
  await page.getByRole('button', { name: 'Stop these e-mails' }).click();
  await expect(page.getByText('You’re unsubscribed')).toBeVisible();

  await phone.launch();
  await openPreferences();
  await expect(mailSwitch).not.toBeChecked();
});

test('a reported listing disappears once an administrator removes it', async ({
  phone,
  t,
}) => {
  const listing = await publishListing(await createVerifiedOrganisation());
  await phone.launchAs(await createVolunteer());
  await phone.openItem('listing', listing.id);

  await phone.getControl('Report this listing').click();
  await phone.getControl('Asks for money', 'radio').click();
  await phone.getControl('Send report').click();
  await expect(phone.getText('We’ll look into it')).toBeVisible();

  const { client } = await createSession('admin@example.org');
  const { data: reports } = await listReports({ client });
  const report = reports.items.find(({ item }) => item.id === listing.id)!;
  await removeReportedContent({ client, path: { report_id: report.id } });

  await phone.launch(`/share/listing/${listing.id}`);
  await expect(phone.getText(t('components:notFound.title'))).toBeVisible();
});
