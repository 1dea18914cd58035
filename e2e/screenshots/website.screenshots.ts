import {
  listCertificates,
  listListings,
  revokeCertificate,
} from '../generated';
import { createEmailAddress, createSession } from '../support/api';
import { API_URL } from '../support/environment';
import { test } from '../support/fixtures';

/** Revoke a certificate of the second sample volunteer, and return its code. */
async function revokeSampleCertificate(): Promise<string> {
  const holder = await createSession('leyla@example.org');
  const issuer = await createSession('ngo@example.org');
  const { data } = await listCertificates({ client: holder.client });
  const [{ id, verifyCode }] = data.items;
  await revokeCertificate({
    client: issuer.client,
    path: { certificate_id: id },
  });
  return verifyCode;
}

test('public pages', async ({ page, saveScreenshot }) => {
  const { client } = await createSession('deniz@example.org');
  const { data: certificates } = await listCertificates({ client });
  const { data: listings } = await listListings({ client });
  const pathsByName = {
    'certificate-valid': `/verify/${certificates.items[0].verifyCode}`,
    'certificate-revoked': `/verify/${await revokeSampleCertificate()}`,
    'certificate-unknown': '/verify/8H3KQ7MX2D',
    'certificate-lookup': '/verify',
    'sign-in': '/sign-in#token=sample',
    'sign-in-incomplete': '/sign-in',
    listing: `/share/listing/${listings.items[0].id}`,
    home: '/',
    privacy: '/privacy',
    terms: '/terms',
    support: '/support',
    deletion: '/delete-account',
    'not-found': '/unknown',
  };

  for (const [name, path] of Object.entries(pathsByName)) {
    await page.goto(API_URL + path);
    await saveScreenshot(`website-${name}`, { fullPage: true });
  }
});

test('deletion code, and the home page on a desktop', async ({
  page,
  saveScreenshot,
}) => {
  await page.goto(`${API_URL}/delete-account`);
  await page.getByRole('textbox').fill(createEmailAddress());
  await page.getByRole('button').click();
  await page.getByRole('checkbox').check();
  await page.getByRole('textbox').fill('0');
  await page.getByRole('button').click();
  await page.getByRole('alert').waitFor();
  await saveScreenshot('website-deletion-code', { fullPage: true });

  await page.setViewportSize({ width: 1280, height: 800 });
  await page.goto(API_URL);
  await saveScreenshot('website-home-desktop', { fullPage: true });
});
