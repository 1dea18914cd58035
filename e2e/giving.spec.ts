import type { Page } from '@playwright/test';
import { chooseNgo, confirmPayout } from './generated';
import { createVolunteer } from './support/api';
import { expect, test } from './support/fixtures';
import {
  createBrand,
  createNamedOrganisation,
  payFirstBalance,
} from './support/giving';
import type { Phone } from './support/phone';

async function openBrand(phone: Phone, brandName: string): Promise<void> {
  await phone.getControl('Give', 'tab').click();
  await phone.getControl('View all').click();
  await phone.getControl('Search brands', 'searchbox').fill(brandName);
  await expect(phone.getControl('Gives up to')).toHaveCount(1);
  await phone.getControl(brandName).click();
}

function waitForShop(phone: Phone): Promise<Page> {
  return phone.page.context().waitForEvent('page');
}

test('without a chosen NGO, Shop opens the picker and then continues', async ({
  phone,
}) => {
  await phone.launchAs(await createVolunteer());
  await openBrand(phone, 'Patika');

  await phone.getControl('Shop at Patika').click();
  await expect(phone.getControl('Choose an NGO', 'dialog')).toBeVisible();

  const shop = waitForShop(phone);
  await phone.getControl('Green Roots Association', 'radio').click();
  await expect(await shop).toHaveURL(/\/dev\/shop\?clickId=[\w-]+$/);
});

test('a purchase is confirmed, partly returned and paid out', async ({
  phone,
}) => {
  const brand = await createBrand();
  const ngo = await createNamedOrganisation('ngo');
  const volunteer = await createVolunteer();
  await chooseNgo({
    client: volunteer.client,
    body: { ngoId: ngo.organisationId },
  });
  await phone.launchAs(volunteer);
  await openBrand(phone, brand.name);

  const [shop] = await Promise.all([
    waitForShop(phone),
    phone.getControl('Shop at').click(),
  ]);
  await phone.getControl('Back').click();
  await phone.getControl('Back').click();
  await phone.getControl('My donations').click();
  await phone.getControl(`For ${ngo.name}`).click();
  await expect(phone.getText(`Waiting for ${brand.name}`)).toBeVisible();

  await shop.getByRole('button', { name: 'Buy' }).click();
  await expect(phone.getText('Purchase confirmed: ₺10.00')).toBeVisible();

  await shop.getByRole('button', { name: 'Return half' }).click();
  await expect(phone.getText('Why it fell by ₺5.00')).toBeVisible();

  const payout = await payFirstBalance(brand);
  await confirmPayout({
    client: ngo.client,
    path: { organisation_id: ngo.organisationId, payout_id: payout.id },
  });
  await expect(phone.getText(`${ngo.name} received it`)).toBeVisible();
  expect(payout.amount).toBe('5.00');
});
