import { randomUUID } from 'node:crypto';
import {
  applyToListing,
  listCertificates,
  revokeCertificate,
} from '../generated';
import { createSession, createVolunteer } from '../support/api';
import { completeApplication } from '../support/certificates';
import { test } from '../support/fixtures';
import {
  createVerifiedOrganisation,
  publishListing,
} from '../support/organisations';

const SAMPLE_VOLUNTEER = 'deniz@example.org';

test('valid certificates', async ({ phone, t, saveScreenshot }) => {
  await phone.launchAs(await createSession(SAMPLE_VOLUNTEER));
  await phone.getControl(t('shell:tabs.Me'), 'tab').click();
  await phone.getControl(t('me:certificates.title')).click();
  const firstRow = phone.getControl(t('certificates:status.valid')).first();
  await firstRow.waitFor();
  await saveScreenshot('certificates');

  await firstRow.click();
  await phone.getControl(t('certificates:detail.share')).waitFor();
  await saveScreenshot('certificate');

  await phone.setFakeState('network', { isConnected: false });
  await saveScreenshot('certificate-offline');
});

test('no certificates', async ({ phone, t, saveScreenshot }) => {
  await phone.launchAs(await createVolunteer());
  await phone.getControl(t('shell:tabs.Me'), 'tab').click();
  await phone.getControl(t('me:certificates.title')).click();
  await phone.getText(t('certificates:list.emptyTitle')).waitFor();
  await saveScreenshot('certificates-empty');
});

test('revoked certificate with long texts', async ({
  phone,
  t,
  saveScreenshot,
}) => {
  const owner = await createVerifiedOrganisation();
  const listing = await publishListing(owner, {
    city: 'bursa-tr',
    title: 'Sort and pack winter coats for families in the mountain villages',
  });
  const volunteer = await createVolunteer({
    displayName: 'Ayşe Nur Büyükçekmeceli Karaosmanoğlu',
  });
  const { client } = volunteer;
  const { data: application } = await applyToListing({
    client,
    path: { listing_id: listing.id },
    body: {},
  });
  await completeApplication(owner, application.id);
  const [certificate] = (await listCertificates({ client })).data.items;
  await revokeCertificate({
    client: owner.client,
    path: { certificate_id: certificate.id },
  });

  await phone.launchAs(volunteer);
  await phone.openItem('certificate', certificate.id);
  await phone.getText(t('certificates:detail.revokedTitle')).waitFor();
  await saveScreenshot('certificate-revoked');
});

for (const failure of ['pending', 'error'] as const) {
  test(`certificate request ${failure}`, async ({ phone, saveScreenshot }) => {
    await phone.breakRequests('/certificates', failure);
    await phone.launchAs(await createVolunteer());
    await phone.openItem('certificate', randomUUID());
    await saveScreenshot(`certificate-${failure}`);
  });
}
