import { listApplications } from './generated';
import { createEmailAddress, createSession } from './support/api';
import { completeApplication } from './support/certificates';
import { expect, test } from './support/fixtures';
import { SIGN_UP_NAME, signUp } from './support/onboarding';
import {
  createVerifiedOrganisation,
  publishListing,
} from './support/organisations';

test('a new volunteer earns a certificate that anyone can verify', async ({
  phone,
  browser,
  t,
}) => {
  const owner = await createVerifiedOrganisation();
  const listing = await publishListing(owner, { city: 'sinop-tr' });
  const email = createEmailAddress();

  await test.step('the volunteer signs up and applies', async () => {
    await phone.launch();
    await signUp(phone, t, { email, cityName: 'Sinop' });
    await phone.getText(listing.title).click();
    await phone.getControl('Apply').click();
    await phone.getControl('Send application').click();
    await phone.getControl('Done').click();
    await phone.getControl('Back').click();
    await phone.getControl(/^Me$/, 'tab').click();
  });

  await test.step('the organisation accepts and completes the application', async () => {
    const { client } = await createSession(email);
    const { data: applications } = await listApplications({ client });
    await completeApplication(owner, applications.items[0].id);
  });

  await test.step('the volunteer shares the certificate', async () => {
    await phone.getControl('1 earned').click();
    await phone.getControl(listing.title).click();
    await phone.getControl('Share certificate').click();
  });

  await test.step('a signed-out visitor opens the shared link', async () => {
    const { sharedContents } = await phone.getFakeState('sharing');
    const visitorPage = await browser.newPage();
    await visitorPage.goto(sharedContents[0].url!);

    const certificatePage = visitorPage.getByRole('main');
    await expect(certificatePage).toContainText('This certificate is valid');
    await expect(certificatePage).toContainText(SIGN_UP_NAME);
    await expect(certificatePage).toContainText(listing.title);
    await visitorPage.close();
  });
});
