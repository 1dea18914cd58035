import { updateBloodRequest } from '../generated';
import { createSession, createVolunteer } from '../support/api';
import {
  createDonor,
  fillRequestForm,
  offerHelp,
  openRequestForm,
  publishBloodRequest,
} from '../support/blood';
import { expect, test } from '../support/fixtures';

const NOTE =
  'Surgery is this afternoon. The blood centre is on the ground floor of block B.';

test('blood feed and history', async ({ phone, t, saveScreenshot }) => {
  await phone.launchAs(await createSession('deniz@example.org'));
  await phone.getControl(t('shell:tabs.Blood'), 'tab').click();
  await phone.getControl(t('blood:feed.sections.matches'), 'heading').waitFor();
  await saveScreenshot('blood-feed');

  await phone.getControl(t('blood:share.action')).first().click();
  await phone.getControl(/./, 'switch').first().waitFor();
  await saveScreenshot('blood-share');
  await phone.getControl(t('components:close')).last().click();

  await phone.getControl(t('blood:history.title')).click();
  await phone.getText('Moda Family Hospital').waitFor();
  await saveScreenshot('blood-history');
  await phone.goBack(t);

  await phone.setFakeState('network', { isConnected: false });
  await saveScreenshot('blood-feed-offline');
});

test('blood feed of a requester', async ({ phone, t, saveScreenshot }) => {
  await phone.launchAs(await createSession('leyla@example.org'));
  await phone.getControl(t('shell:tabs.Blood'), 'tab').click();
  await phone.getText(t('blood:feed.sections.own')).waitFor();
  await saveScreenshot('blood-feed-requester');

  await phone.getControl(t('blood:actions.seeDonors')).click();
  await phone.getText('+90 501').waitFor();
  await saveScreenshot('blood-own');

  await phone.getControl(t('blood:close.fulfilled.action')).click();
  await saveScreenshot('blood-fulfil');
  await phone.getControl(t('blood:close.keepOpen')).click();

  await phone.getControl(t('blood:actions.edit')).click();
  await saveScreenshot('blood-edit');
});

test('no blood calls, and an unknown type', async ({
  phone,
  t,
  saveScreenshot,
}) => {
  await phone.page.route('**/blood-requests', route =>
    route.fulfill({ json: { items: [], nextCursor: null } }),
  );
  await phone.launchAs(await createVolunteer());
  await phone.getControl(t('shell:tabs.Blood'), 'tab').click();
  await phone.getText(t('blood:feed.emptyTitle')).waitFor();
  await saveScreenshot('blood-feed-empty');

  await phone.getControl(t('blood:history.title')).click();
  await phone.getText(t('blood:history.own.emptyTitle')).waitFor();
  await saveScreenshot('blood-history-empty');
  await phone.getControl(t('blood:history.answered.label'), 'tab').click();
  await saveScreenshot('blood-history-unanswered');
});

for (const failure of ['pending', 'error'] as const) {
  test(`blood feed ${failure}`, async ({ phone, t, saveScreenshot }) => {
    await phone.breakRequests('/blood-requests', failure);
    await phone.launchAs(await createDonor('A-'));
    await phone.getControl(t('shell:tabs.Blood'), 'tab').click();
    await saveScreenshot(`blood-feed-${failure}`);
  });
}

test('answering a blood call', async ({ phone, t, saveScreenshot }) => {
  const creator = await createVolunteer({ city: 'bursa-tr' });
  const request = await publishBloodRequest(creator, {
    hospitalName: 'Silk Road Hospital',
    address: 'Çekirge Cd. 19, Osmangazi',
    note: NOTE,
  });
  await offerHelp(await createVolunteer(), request);

  await phone.launchAs(await createDonor('0-'));
  await phone.openItem('blood-request', request.id);
  await phone.getText(t('blood:detail.whoCanGive')).waitFor();
  await saveScreenshot('blood-detail');

  await phone.getControl(t('blood:actions.help')).click();
  await phone.getText(t('blood:detail.respondedTitle')).waitFor();
  await saveScreenshot('blood-detail-answered');

  await phone.getControl(t('blood:withdraw.action')).click();
  await saveScreenshot('blood-withdraw');
  await phone.getControl(t('blood:withdraw.cancel')).click();

  await updateBloodRequest({
    client: creator.client,
    path: { request_id: request.id },
    body: { status: 'fulfilled' },
  });
  await phone.getControl(t('blood:actions.seeOpenCalls')).waitFor();
  await saveScreenshot('blood-detail-fulfilled');
});

test('an incompatible call with long texts', async ({
  phone,
  t,
  saveScreenshot,
}) => {
  const request = await publishBloodRequest(await createVolunteer(), {
    bloodType: 'AB-',
    units: 10,
    city: 'berlin-de',
    address: 'Uferstraße 12',
    hospitalName:
      'Universitätsklinikum für Kinderkardiologie und Transfusionsmedizin am Spreebogen',
  });
  await phone.launchAs(await createDonor('B+'));
  await phone.openItem('blood-request', request.id);
  await phone.getText(t('blood:detail.incompatible')).waitFor();
  await saveScreenshot('blood-detail-incompatible');
});

test('an answered call without a network', async ({
  phone,
  t,
  saveScreenshot,
}) => {
  const city = 'edirne-tr';
  const request = await publishBloodRequest(await createVolunteer({ city }), {
    hospitalName: 'Meriç Hospital',
  });
  const donor = await createDonor('0-', { city });
  await offerHelp(donor, request);
  await phone.launchAs(donor);
  await phone.getControl(t('shell:tabs.Blood'), 'tab').click();
  await phone.getControl(t('blood:actions.coming')).waitFor();

  await phone.setFakeState('network', { isConnected: false });
  await phone.getControl(t('blood:actions.coming')).click();
  await saveScreenshot('blood-detail-offline');
});

test('a blood form at the limit of open calls', async ({
  phone,
  t,
  saveScreenshot,
}) => {
  const creator = await createVolunteer({ city: 'siirt-tr' });
  for (const hospitalName of [
    'Botan Hospital',
    'Tillo Clinic',
    'Kurtalan Clinic',
  ]) {
    await publishBloodRequest(creator, { hospitalName, bloodType: '0-' });
  }
  await openRequestForm(phone, t, creator);
  await saveScreenshot('blood-form-limit');

  await phone.getControl(t('blood:form.moreUnits')).click();
  await phone.goBack(t);
  await saveScreenshot('blood-form-discard');
});

test('an empty blood form', async ({ phone, t, saveScreenshot }) => {
  await openRequestForm(phone, t, await createVolunteer());
  await saveScreenshot('blood-form');

  await phone.getControl(t('blood:form.review')).click();
  await saveScreenshot('blood-form-errors');
});

test('publishing a blood call', async ({ phone, t, saveScreenshot }) => {
  await openRequestForm(phone, t, await createVolunteer());
  await fillRequestForm(phone, t, 'Marmara Shore Hospital');
  await phone.getControl(t('blood:form.note'), 'textbox').fill(NOTE);
  await saveScreenshot('blood-form-filled');

  await phone.getControl(t('blood:form.review')).click();
  await saveScreenshot('blood-review');

  await phone.breakRequests('/blood-requests', 'unreachable');
  await phone.getControl(t('blood:review.publish')).click();
  await phone.getText(t('blood:review.unconfirmed')).waitFor();
  await phone.restoreRequests();
  await expect(phone.getControl(t('blood:review.publish'))).toBeEnabled();
  await saveScreenshot('blood-review-unconfirmed');

  await phone.getControl(t('blood:review.publish')).click();
  await phone.getText(t('blood:donors.noneYet')).waitFor();
  await saveScreenshot('blood-published');

  await phone.getControl(t('blood:published.watch')).click();
  await saveScreenshot('blood-own-waiting');

  await phone.getControl(t('blood:close.cancelled.action')).click();
  await saveScreenshot('blood-cancel');
  await phone.getControl(t('blood:close.cancelled.confirm')).click();
  await phone.getControl(t('blood:actions.repost')).waitFor();
  await saveScreenshot('blood-own-cancelled');
});
