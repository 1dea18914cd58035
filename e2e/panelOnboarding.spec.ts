import { execFileSync } from 'node:child_process';
import path from 'node:path';
import { applyToListing, listCertificates } from './generated';
import {
  createEmailAddress,
  createVolunteer,
  waitForMail,
} from './support/api';
import { getDatabaseUrl, ROOT_DIRECTORY } from './support/environment';
import {
  createUniqueName,
  createVerifiedOrganisation,
} from './support/organisations';
import { DESKTOP_VIEWPORT, Panel } from './support/panel';
import { expect, test } from './support/panelFixtures';

test.use({ viewport: DESKTOP_VIEWPORT });

function createAdministratorWithCli(): string {
  const email = createEmailAddress();
  execFileSync(
    '.venv/bin/python',
    ['-m', 'typer', 'damla.cli', 'run', 'create-admin', email],
    {
      cwd: path.join(ROOT_DIRECTORY, 'server'),
      env: { ...process.env, DATABASE_URL: getDatabaseUrl('e2e') },
    },
  );
  return email;
}

async function requestSignInMail(
  { page }: Panel,
  email: string,
): Promise<string> {
  await page.getByLabel('E-mail address').fill(email);
  await page.getByRole('button', { name: 'Send me a code' }).click();
  await expect(page.getByText('Check your e-mail')).toBeVisible();
  return (await waitForMail(email)).text;
}

test('an organisation registers, is verified, publishes, accepts and completes', async ({
  panel,
  page,
  browser,
}) => {
  test.slow();
  const name = createUniqueName('Harbour Friends');

  await test.step('sign in with the mailed code', async () => {
    await panel.open('register');
    const mailText = await requestSignInMail(panel, createEmailAddress());
    await page.getByLabel('Digit 1').fill(mailText.match(/(?<=\s)\d{6}\b/)![0]);
  });

  await test.step('register', async () => {
    await page.getByLabel('Organisation name').fill(name);
    await page.getByRole('combobox', { name: 'City' }).fill('istanbul');
    await page
      .getByRole('option', { name: /stanbul/ })
      .first()
      .click();
    await page.getByLabel('Website').fill('harbour.example.org');
    await page.getByRole('button', { name: 'Register' }).click();
    await expect(page.getByText('Waiting for verification')).toBeVisible();
  });

  await test.step('an administrator verifies, and the owner sees it live', async () => {
    const admin = new Panel(await browser.newPage(), panel.t);
    await admin.signIn(createAdministratorWithCli());
    await admin.open();
    await admin.getButton('admin:verify.action', admin.getRow(name)).click();
    await admin.confirmDialog('admin:verify.action');
    await admin.page.close();
    await expect(page.getByText('Waiting for verification')).toBeHidden();
  });

  await test.step('publish a listing for today', async () => {
    await page.getByRole('link', { name: 'New listing' }).click();
    await page.getByLabel('Title').fill('Paint the pier');
    await page.getByLabel('Description').fill('Brushes are provided.');
    await page.getByLabel('Address').fill('Moda Pier');
    await page.getByLabel('Volunteers needed').fill('2');
    await page.getByLabel('Start date').click();
    await page.locator('[data-today]').click();
    await page.getByLabel('Start time').fill('0');
    await page.getByLabel('End time').fill('2359');
    await page.getByRole('button', { name: 'Publish' }).click();
    await expect(
      page.getByText('00:00 – 23:59', { exact: true }),
    ).toBeVisible();
  });

  const { client } = await createVolunteer({ displayName: 'Çağrı Işık' });

  await test.step('accept and complete an application that arrives live', async () => {
    await applyToListing({
      client,
      path: { listing_id: path.basename(page.url()) },
      body: {},
    });
    const row = panel.getRow('Çağrı Işık');
    await panel.getButton('applicants:accepted.action', row).click();
    await panel.getButton('applicants:completed.action', row).click();
    await panel.confirmDialog('applicants:completed.action');
  });

  await test.step('the certificate downloads and verifies', async () => {
    const [certificate] = (await listCertificates({ client })).data.items;
    await page.getByRole('link', { name: 'Certificates' }).click();
    const download = page.waitForEvent('download');
    await panel.selectRowAction(panel.getRow('Valid'), 'certificates:download');
    expect((await download).suggestedFilename()).toContain(
      `${certificate.verifyCode}.pdf`,
    );
    const verification = await page.request.get(certificate.verifyUrl);
    expect(await verification.json()).toMatchObject({
      status: 'valid',
      issuerName: name,
    });
  });
});

test('an invited coordinator signs in by link and joins', async ({
  panel,
  page,
}) => {
  const email = createEmailAddress();
  await panel.signIn((await createVerifiedOrganisation()).email);
  await panel.openPage('team');
  await panel.getButton('team:invite.title').click();
  await panel.getField('team:email').fill(email);
  await panel.confirmDialog('team:invite.submit');
  await page.getByTitle('Your account').click();
  await page.getByRole('menuitem', { name: 'Sign out' }).click();

  const mailText = await requestSignInMail(panel, email);
  await page.goto(mailText.match(/http\S+#token=\S+/)![0]);
  await expect(page.getByText('One more click')).toBeVisible();
  await page.getByRole('button', { name: 'Sign in' }).click();
  await page.getByRole('button', { name: 'Join' }).click();
  await expect(page.getByRole('heading', { name: 'Overview' })).toBeVisible();
  await page.getByRole('link', { name: 'Team' }).click();

  await expect(panel.getRow(email)).toContainText('Coordinator');
});
