import type { Page } from '@playwright/test';
import {
  listCertificates,
  listListings,
  revokeCertificate,
  searchEvents,
  updateAlertPreferences,
  updateBloodRequest,
} from '../generated';
import { createSession, createVolunteer, waitForMail } from './api';
import { createDonor, publishBloodRequest } from './blood';
import { awardPoints } from './communities';
import { API_URL } from './environment';
import { MAIL_CODE_PATTERN } from './onboarding';
import { createVerifiedOrganisation } from './organisations';

async function createRevokedCertificatePath(): Promise<string> {
  const issuer = await createVerifiedOrganisation();
  const holder = await createVolunteer({ city: 'burdur-tr' });
  await awardPoints(issuer, holder, 40);
  const { data } = await listCertificates({ client: holder.client });
  const [{ id, verifyCode }] = data.items;
  await revokeCertificate({
    client: issuer.client,
    path: { certificate_id: id },
  });
  return `/verify/${verifyCode}`;
}

async function createBloodPaths(): Promise<Record<string, string>> {
  const donor = await createDonor('0-', { city: 'burdur-tr' });
  await updateAlertPreferences({
    client: donor.client,
    body: { isMailEnabled: true },
  });
  const creator = await createVolunteer({ city: 'burdur-tr' });
  const openRequest = await publishBloodRequest(creator);
  const fulfilledRequest = await publishBloodRequest(creator);
  await updateBloodRequest({
    client: creator.client,
    path: { request_id: fulfilledRequest.id },
    body: { status: 'fulfilled' },
  });
  const { text } = await waitForMail(donor.email);

  return {
    'blood-request': new URL(openRequest.shareUrl).pathname,
    'blood-request-fulfilled': new URL(fulfilledRequest.shareUrl).pathname,
    unsubscribe: text.match(/\/unsubscribe\/[^?]+/)![0],
  };
}

/** Create the data of every page that has its own address, and return the paths by page name. */
async function createWebsitePaths(): Promise<Record<string, string>> {
  const { client } = await createSession('deniz@example.org');
  const { data: certificates } = await listCertificates({ client });
  const { data: listings } = await listListings({ client });
  const { data: events } = await searchEvents({ client });

  return {
    ...(await createBloodPaths()),
    'certificate-valid': `/verify/${certificates.items[0].verifyCode}`,
    'certificate-revoked': await createRevokedCertificatePath(),
    'certificate-unknown': '/verify/8H3KQ7MX2D',
    'certificate-lookup': '/verify',
    'sign-in': '/sign-in#token=sample',
    'sign-in-incomplete': '/sign-in',
    listing: `/share/listing/${listings.items[0].id}`,
    event: `/share/event/${events.items[0].id}`,
    invite: '/share/invite/WAVE2345',
    'invite-refused': '/share/invite/00000000',
    home: '/',
    privacy: '/privacy',
    terms: '/terms',
    support: '/support',
    deletion: '/delete-account',
    'not-found': '/unknown',
  };
}

async function submitForm(page: Page): Promise<void> {
  await Promise.all([
    page.waitForEvent('load'),
    page.getByRole('main').getByRole('button').click(),
  ]);
}

async function submitDeletionCode(page: Page, code: string): Promise<void> {
  await page.getByRole('checkbox').check();
  await page.getByRole('textbox').fill(code);
  await submitForm(page);
}

/** Open every page of the website in turn, and call `onPage` with its name. */
export async function visitWebsitePages(
  page: Page,
  onPage: (name: string) => Promise<void>,
): Promise<void> {
  const pathsByName = await createWebsitePaths();
  for (const [name, path] of Object.entries(pathsByName)) {
    await page.goto(API_URL + path);
    await onPage(name);
  }

  await page.goto(API_URL + pathsByName.unsubscribe);
  await submitForm(page);
  await onPage('unsubscribed');

  const { email } = await createVolunteer();
  await page.goto(API_URL + pathsByName.deletion);
  await page.getByRole('textbox').fill(email);
  await submitForm(page);
  await submitDeletionCode(page, '0');
  await onPage('deletion-code');

  const { text } = await waitForMail(email);
  await submitDeletionCode(page, text.match(MAIL_CODE_PATTERN)![0]);
  await onPage('deletion-result');
}
