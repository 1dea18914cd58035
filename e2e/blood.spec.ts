import { getBloodRequest, listOwnBloodRequests } from './generated';
import { createVolunteer } from './support/api';
import {
  createDonor,
  fillRequestForm,
  offerHelp,
  openRequestForm,
  publishBloodRequest,
} from './support/blood';
import { expect, test } from './support/fixtures';
import { addHoursToNow, createUniqueName } from './support/organisations';

test('tapping "I can help" twice raises the responder count by 1', async ({
  phone,
}) => {
  const creator = await createVolunteer();
  const request = await publishBloodRequest(creator, { city: 'rize-tr' });
  const donor = await createDonor('0-', { city: 'rize-tr' });
  await phone.launchAs(donor);
  await phone.getControl('Blood', 'tab').click();

  await phone
    .getControl(request.hospitalName, 'group')
    .getByRole('button', { name: 'I can help' })
    .dblclick();
  await expect(phone.getText('They know you’re coming')).toBeVisible();
  // The app disables the button after the first tap, so this is a second tap that got through.
  await offerHelp(donor, request);

  const { data } = await getBloodRequest({
    client: creator.client,
    path: { request_id: request.id },
  });
  expect(data.responderCount).toBe(1);
});

test('a deadline 8 days ahead is rejected by the form and by the server', async ({
  phone,
  t,
}) => {
  const creator = await createVolunteer();
  const neededBy = addHoursToNow(8 * 24);
  const localDate = new Date(neededBy).toLocaleDateString('en-CA', {
    timeZone: 'Europe/Istanbul',
  });
  await openRequestForm(phone, t, creator);
  await fillRequestForm(phone, t, 'Bosphorus Hospital');

  await phone.getControl('Needed by').click();
  await phone.getControl(localDate, 'radio').click();
  await phone.getControl('Set time').click();
  await phone.getControl('Review call').click();

  await expect(
    phone.getText('Choose a time within the next 7 days.'),
  ).toBeVisible();
  await expect(
    publishBloodRequest(creator, { neededBy }),
  ).rejects.toMatchObject({ status: 422 });
  const { data } = await listOwnBloodRequests({ client: creator.client });
  expect(data.items).toEqual([]);
});

test('a requester publishes a call, watches a donor answer, and closes it', async ({
  phone,
  secondPhone: donorPhone,
  t,
}) => {
  const hospitalName = createUniqueName('Lakeside Hospital');
  await openRequestForm(phone, t, await createVolunteer({ city: 'van-tr' }));
  await fillRequestForm(phone, t, hospitalName);
  await phone.getControl('Review call').click();
  await phone.getControl('Publish and alert donors').click();
  await phone.getControl('See who answers').click();
  await expect(phone.getText('No donors yet')).toBeVisible();

  await donorPhone.launchAs(
    await createDonor('0-', { city: 'van-tr', displayName: 'Kerem Aksoy' }),
  );
  await donorPhone.getControl('Blood', 'tab').click();
  await donorPhone.getText(hospitalName).click();
  await donorPhone.getControl('I can help').click();

  await expect(donorPhone.getText('+90 501 234 56 78')).toBeVisible();
  await expect(phone.getText('Kerem Aksoy')).toBeVisible();

  await phone.getControl('Mark as fulfilled').click();
  await phone.getControl('Yes, we have enough').click();

  await expect(donorPhone.getText('Donors were found')).toBeVisible();
  await expect(donorPhone.getText('+90 501 234 56 78')).toBeHidden();
});

test('a draft corrected after a lost answer is published once', async ({
  page,
  phone,
  t,
}) => {
  const creator = await createVolunteer({ city: 'van-tr' });
  await openRequestForm(phone, t, creator);
  await fillRequestForm(phone, t, 'Lakeside Hospital');
  await page.route('**/blood-requests', async route => {
    const response = await route.fetch();
    await (route.request().method() === 'POST'
      ? route.abort()
      : route.fulfill({ response }));
  });
  await phone.getControl('Review call').click();
  await phone.getControl('Publish and alert donors').click();
  await expect(phone.getText('it won’t be posted twice')).toBeVisible();
  await phone.restoreRequests();

  await phone.getControl('Change something').click();
  await phone.getControl('One unit more').click();
  await phone.getControl('Review call').click();
  await phone.getControl('Publish and alert donors').click();

  await expect(phone.getText('Your call is out')).toBeVisible();
  const { data } = await listOwnBloodRequests({ client: creator.client });
  expect(data.items).toMatchObject([{ units: 2, status: 'open' }]);
});
