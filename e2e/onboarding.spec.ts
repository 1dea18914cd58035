import { createEmailAddress, createVolunteer } from './support/api';
import { expect, test } from './support/fixtures';
import { readSignInMail, requestCode, signUp } from './support/onboarding';
import {
  createVerifiedOrganisation,
  publishListing,
} from './support/organisations';
import type { Phone } from './support/phone';

async function followSignInLink(phone: Phone, link: string) {
  await phone.page.goto(link);
  await phone.getControl('Open Damla and sign in', 'link').click();
}

test('after sign-up, Discover shows only listings in the chosen city', async ({
  phone,
  t,
}) => {
  const owner = await createVerifiedOrganisation();
  const localListing = await publishListing(owner, {
    city: 'rize-tr',
    skills: ['cooking'],
  });
  const otherCityListing = await publishListing(owner, {
    city: 'trabzon-tr',
    skills: ['cooking'],
  });
  await phone.launch();

  await signUp(phone, t, {
    email: createEmailAddress(),
    cityName: 'Rize',
    skills: ['cooking'],
  });

  await expect(phone.getText(localListing.title)).toBeVisible();
  await expect(phone.getText(otherCityListing.title)).toHaveCount(0);
});

test('a link that a mail scanner opened still signs the user in, once', async ({
  phone,
  secondPhone,
  browser,
  t,
}) => {
  const { email } = await createVolunteer();
  await phone.launch();
  await requestCode(phone, t, email);
  const { link } = await readSignInMail(email);
  const scannerPage = await browser.newPage();
  await expect(await scannerPage.request.head(link)).toBeOK();
  await scannerPage.goto(link, { waitUntil: 'networkidle' });
  await scannerPage.close();

  await followSignInLink(phone, link);
  await expect(phone.getControl('Discover', 'tab')).toBeVisible();

  await followSignInLink(secondPhone, link);
  await expect(secondPhone.getText('This link no longer works')).toBeVisible();
});

test('a listing link that arrives before sign-in opens after onboarding', async ({
  phone,
  t,
}) => {
  const listing = await publishListing(await createVerifiedOrganisation(), {
    city: 'trabzon-tr',
  });
  await phone.launch(`/share/listing/${listing.id}`);

  await signUp(phone, t, { email: createEmailAddress(), cityName: 'Rize' });

  await expect(phone.getControl(listing.title, 'heading')).toBeVisible();
  await expect(phone.getControl('Apply')).toBeEnabled();
});
