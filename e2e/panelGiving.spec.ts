import { readFile } from 'node:fs/promises';
import { getManagedBrand } from './generated';
import {
  createBrand,
  createNamedOrganisation,
  createVolunteerClick,
  SAMPLE_SHOP_URL,
} from './support/giving';
import { DESKTOP_VIEWPORT } from './support/panel';
import { expect, test } from './support/panelFixtures';
import { chooseImportFile } from './support/panelImports';

test.use({ viewport: DESKTOP_VIEWPORT });

test('a brand goes from import to a received payout', async ({
  panel,
  page,
}) => {
  const brand = await createNamedOrganisation('brand');
  const ngo = await createNamedOrganisation('ngo');
  await panel.signIn(brand.email);

  await test.step('save the settings and create an API key', async () => {
    await panel.openPage('products');
    await page.getByRole('link', { name: 'Set up your brand' }).click();
    await panel.getField('giving:brand.link').fill(SAMPLE_SHOP_URL);
    await panel.getField('giving:brand.commissionRate').fill('7,5');
    await panel.getField('giving:brand.share').fill('50');
    await page.keyboard.press('Enter');
    await panel.getButton('giving:apiKey.create.action').click();
    await panel.confirmDialog('giving:apiKey.create.action');
    await expect(page.getByText(/^damla_[\w-]{43}$/)).toBeVisible();
  });

  await test.step('import products after fixing an ambiguous price', async () => {
    await panel.openPage('products/import');
    await chooseImportFile(panel, 'draft.csv', ['Ürün;Fiyat', 'Çanta;2.400']);
    await expect(panel.getRow('2.400')).toContainText('thousands or decimals');
    await chooseImportFile(panel, 'final.csv', [
      'Ürün;Fiyat',
      'Çanta;2.400,00',
    ]);
    await panel.getButton('imports:confirm').click();
    await expect(panel.getRow('Çanta')).toContainText(/₺2,400\.00.*3\.75%/);
  });

  await test.step('import a sale and its partial return', async () => {
    const { data: settings } = await getManagedBrand({
      client: brand.client,
      path: { organisation_id: brand.organisationId },
    });
    const clickId = await createVolunteerClick(settings.id, ngo);
    await panel.openPage('sales/import');
    await chooseImportFile(panel, 'sales.csv', [
      'Click ID,Order ID,Status,Commission',
      `${clickId},A-1,sold,180`,
      `${clickId},A-1,sold,120`,
    ]);
    await panel.getButton('imports:confirm').click();
    await expect(panel.getRow(ngo.name)).toContainText('₺60.00');
  });

  await test.step('record the payout', async () => {
    await panel.openPage('payouts');
    await panel.getButton('giving:record.action').click();
    await panel.getField('giving:columns.bankReference').fill('EFT-2027-01');
    await panel.confirmDialog('giving:record.action');
    await expect(page.getByText('Nothing is owed')).toBeVisible();
  });

  await test.step('the NGO confirms it and downloads the statement', async () => {
    await panel.signIn(ngo.email);
    await panel.openPage('payouts');
    await panel.getButton('giving:confirm.action').click();
    await panel.confirmDialog('giving:confirm.action');
    await panel.openPage('donations');
    await expect(panel.getRow(brand.name)).toContainText('Delivered');

    await page.getByRole('link', { name: 'Statement' }).click();
    const [download] = await Promise.all([
      page.waitForEvent('download'),
      panel.getButton('giving:statement.download').click(),
    ]);
    expect(await readFile(await download.path(), 'utf8')).toMatch(
      /"Partial return".*"-30\.00"/,
    );
  });
});

test('a brand adds, edits and deletes a product', async ({ panel, page }) => {
  await panel.signIn((await createBrand()).email);
  await panel.openPage('products');
  const row = panel.getRow('Notebook');

  await panel.getButton('giving:products.add').click();
  await panel.getField('giving:products.name').fill('Notebook');
  await page.getByLabel('Price (TRY)').fill('89,90');
  await panel.confirmDialog('components:save');
  await expect(row).toContainText('₺89.90');

  await panel.selectRowAction(row, 'giving:products.edit');
  await panel.getField('giving:brand.commissionRate').fill('9');
  await panel.confirmDialog('components:save');
  await expect(row).toContainText('4.5%');

  await panel.confirmRowAction(row, 'giving:products.delete.action');
  await expect(page.getByText('No products yet')).toBeVisible();
});

test('an NGO has no brand pages', async ({ panel, page }) => {
  await panel.signIn('ngo@example.org');

  await panel.openPage('products');

  await expect(page.getByText('We can’t find this page')).toBeVisible();
});
