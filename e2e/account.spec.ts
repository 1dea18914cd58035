import type { Locator } from '@playwright/test';
import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { checkInAttendee, listCertificates } from './generated';
import { createVolunteer, waitForMail } from './support/api';
import { API_URL } from './support/environment';
import { publishEvent, registerAttendee } from './support/events';
import { expect, test } from './support/fixtures';
import { createVerifiedOrganisation } from './support/organisations';
import { openSettings } from './support/settings';

/** Press `control`, and return the path of the file that it downloads. */
async function downloadFile(control: Locator): Promise<string> {
  const [download] = await Promise.all([
    control.page().waitForEvent('download'),
    control.click(),
  ]);
  return download.path();
}

test('a shared certificate verifies as valid, and as revoked after account deletion', async ({
  phone,
  context,
  t,
}) => {
  const owner = await createVerifiedOrganisation();
  const event = await publishEvent(owner, { city: 'bursa-tr' });
  const volunteer = await createVolunteer();
  const registration = await registerAttendee(volunteer, event.id);
  await checkInAttendee({
    client: owner.client,
    path: { event_id: event.id, registration_id: registration.id },
  });
  const [certificate] = (await listCertificates({ client: volunteer.client }))
    .data.items;
  const verifierPage = await context.newPage();

  await phone.launchAs(volunteer);
  await phone.openItem('certificate', certificate.id);
  await phone.getControl('Share certificate').click();
  const [{ url }] = (await phone.getFakeState('sharing')).sharedContents;
  await verifierPage.goto(String(url));
  await expect(
    verifierPage.getByText('This certificate is valid'),
  ).toBeVisible();

  for (const name of ['Download as PDF', 'Volunteer record']) {
    const pdfPath = await downloadFile(phone.getControl(name));
    const text = execFileSync('pdftotext', [pdfPath, '-']).toString();
    expect(text).toContain(event.title);
  }

  await openSettings(phone, t);
  await phone.getControl('Delete account').click();
  const exportPath = await downloadFile(phone.getControl('Download my data'));
  expect(JSON.parse(readFileSync(exportPath, 'utf8'))).toMatchObject({
    account: { profile: { email: volunteer.email } },
  });
  await phone.getControl('Delete my account').click();
  await phone.getControl('Delete for good').click();
  await expect(phone.getControl('Continue with e-mail')).toBeVisible();

  await verifierPage.reload();
  await expect(verifierPage.getByRole('heading')).toHaveText(
    'This certificate was revoked',
  );
});

test.describe('without JavaScript', () => {
  test.use({ javaScriptEnabled: false });

  test('the website deletes an account', async ({ page }) => {
    const { email } = await createVolunteer();

    await page.goto(API_URL);
    await page.getByRole('link', { name: 'Delete your account' }).click();
    await page.getByLabel('E-mail address').fill(email);
    await page.getByRole('button', { name: 'Send me a code' }).click();
    const { text } = await waitForMail(email);
    await page.getByLabel('6-digit code').fill(String(text.match(/^\d{6}$/m)));
    await page.getByRole('checkbox').check();
    await page.getByRole('button', { name: 'Delete my account' }).click();

    await expect(page.getByRole('heading')).toHaveText(
      'Your account was deleted',
    );
  });
});
