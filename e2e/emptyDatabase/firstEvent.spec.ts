import type { Page } from '@playwright/test';
import path from 'node:path';
import { createQrPath } from '../../common/qrPath';
import { type CheckinTokenBatch, listCertificates } from '../generated';
import { createSession } from '../support/api';
import { scanCode } from '../support/checkin';
import { captureDownload, extractPdfText } from '../support/downloads';
import { SIGN_UP_NAME, signUp } from '../support/onboarding';
import { DESKTOP_VIEWPORT, Panel } from '../support/panel';
import { expect, test } from '../support/panelFixtures';
import { signInWithCode } from '../support/panelSignIn';
import { createAdministrator } from '../support/serverCommands';

const ADMINISTRATOR_EMAIL = 'operator@example.org';
const VOLUNTEER_EMAIL = 'volunteer@example.org';
const ORGANISATION_NAME = 'Harbour Friends';
const EVENT_TITLE = 'Harbour day';
const LISTING_TITLE = 'Paint the pier';

test.use({ viewport: DESKTOP_VIEWPORT });

/** Complete the open listing or event form for all of today, and return the new id. */
async function publishForToday(page: Page, title: string): Promise<string> {
  await page.getByLabel('Title').fill(title);
  await page.getByLabel('Description').fill('Brushes are provided.');
  await page.getByLabel('Address').fill('Moda Pier');
  await page.getByLabel('Start date').click();
  await page.locator('[data-today]').click();
  await page.getByLabel('Start time').fill('0');
  await page.getByLabel('End time').fill('2359');
  await page.getByRole('button', { name: 'Publish' }).click();
  await expect(page.getByRole('heading', { name: title })).toBeVisible();
  return path.basename(page.url());
}

async function findDisplayedPayload(
  page: Page,
  { payloads }: CheckinTokenBatch,
): Promise<string> {
  const displayedPath = await page
    .getByRole('img', { name: 'Check-in code' })
    .locator('path')
    .getAttribute('d');
  return payloads.find(
    payload => createQrPath(payload).path === displayedPath,
  )!;
}

test('an empty installation leads to a first verified certificate', async ({
  panel,
  page,
  secondPhone: phone,
  browser,
  t,
}) => {
  test.slow();

  await test.step('an organisation registers', async () => {
    await signInWithCode(panel, 'owner@example.org', 'register');
    await page.getByLabel('Organisation name').fill(ORGANISATION_NAME);
    await page.getByRole('combobox', { name: 'City' }).fill('istanbul');
    await page
      .getByRole('option', { name: /stanbul/ })
      .first()
      .click();
    await page.getByLabel('Website').fill('harbour.example.org');
    await page.getByRole('button', { name: 'Register' }).click();
    await expect(page.getByText('Waiting for verification')).toBeVisible();
  });

  await test.step('the CLI creates an administrator, who verifies it', async () => {
    await createAdministrator(ADMINISTRATOR_EMAIL);
    const admin = new Panel(await browser.newPage(), panel.t);
    await signInWithCode(admin, ADMINISTRATOR_EMAIL);
    await admin.getButton('admin:verify.action').click();
    await admin.confirmDialog('admin:verify.action');
    await admin.page.close();
    await expect(page.getByText('Waiting for verification')).toBeHidden();
  });

  const eventId = await test.step('it publishes an event', async () => {
    await page.getByRole('link', { name: 'New event' }).click();
    await panel.getField('opportunities:events.capacity').fill('20');
    return publishForToday(page, EVENT_TITLE);
  });

  await test.step('it publishes a linked listing', async () => {
    await page.getByRole('link', { name: 'Overview' }).click();
    await page.getByRole('link', { name: 'New listing' }).click();
    await page.getByLabel('Volunteers needed').fill('2');
    await panel.getField('opportunities:fields.event').click();
    await page.getByRole('option', { name: EVENT_TITLE }).click();
    await publishForToday(page, LISTING_TITLE);
  });

  await test.step('a volunteer signs up, applies and is accepted', async () => {
    await phone.launch();
    await signUp(phone, t, { email: VOLUNTEER_EMAIL, cityName: 'İstanbul' });
    await phone.getText(LISTING_TITLE).click();
    await phone.getControl('Apply').click();
    await phone.getControl('Send application').click();
    await phone.getControl('Done').click();
    await panel
      .getButton('applicants:accepted.action', panel.getRow(SIGN_UP_NAME))
      .click();
  });

  await test.step('the volunteer scans the panel’s code, and the panel shows it live', async () => {
    const batchResponse = page.waitForResponse('**/checkin-token-batches');
    await page.getByRole('link', { name: 'Open the linked event' }).click();
    const batch = await (await batchResponse).json();
    await expect(panel.getRow(SIGN_UP_NAME)).toContainText('Not checked in');

    await phone.openItem('event', eventId);
    await phone.getControl(/^Check in$/).click();
    await scanCode(phone, await findDisplayedPayload(page, batch));

    await expect(phone.getText('Your certificate is ready')).toBeVisible();
    await expect(panel.getRow(SIGN_UP_NAME)).toContainText(/\d\d:\d\d · QR/);
  });

  await test.step('the name badges print', async () => {
    await panel.getButton('eventDay:badges.title').click();
    const pdfPath = await captureDownload(page, () =>
      panel.confirmDialog('eventDay:badges.download'),
    );
    expect(extractPdfText(pdfPath)).toContain(SIGN_UP_NAME);
  });

  await test.step('the certificate downloads and verifies', async () => {
    await page.getByRole('link', { name: 'Certificates' }).click();
    const pdfPath = await captureDownload(page, () =>
      panel.selectRowAction(panel.getRow('Valid'), 'certificates:download'),
    );
    expect(extractPdfText(pdfPath)).toContain(SIGN_UP_NAME);

    const { client } = await createSession(VOLUNTEER_EMAIL);
    const [certificate] = (await listCertificates({ client })).data.items;
    const visitorPage = await browser.newPage();
    await visitorPage.goto(certificate.verifyUrl);
    await expect(visitorPage.getByRole('main')).toContainText(
      'This certificate is valid',
    );
    await expect(visitorPage.getByRole('main')).toContainText(
      ORGANISATION_NAME,
    );
    await visitorPage.close();
  });
});
