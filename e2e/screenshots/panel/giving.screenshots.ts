import { getManagedBrand } from '../../generated';
import {
  createBrand,
  createNamedOrganisation,
  createVolunteerClick,
} from '../../support/giving';
import { test } from '../../support/panelFixtures';
import { chooseImportFile } from '../../support/panelImports';

test('brand', async ({ panel, saveScreenshot }) => {
  await panel.signIn('brand@example.org');
  for (const pagePath of ['brand', 'products', 'sales', 'payouts']) {
    await panel.openPage(pagePath);
    await saveScreenshot(`giving-${pagePath}`, {
      fullPage: pagePath === 'brand',
    });
  }
  await panel.getButton('giving:record.action').first().click();
  await saveScreenshot('giving-payout-dialog');

  await panel.openPage('products');
  await panel.selectRowAction(
    panel.getRow('Rain jacket'),
    'giving:products.edit',
  );
  await saveScreenshot('giving-product-dialog');

  await panel.openPage('products/import');
  await saveScreenshot('giving-import');
  await chooseImportFile(panel, 'draft.csv', [
    'Name;Price',
    'Camp stove;1.250',
    'Compass;',
    'Map case;€12',
  ]);
  await saveScreenshot('giving-import-problems');
  await chooseImportFile(panel, 'spring.csv', [
    'SKU;Name;Price;Commission;Stock',
    'PAT-101;Trail backpack 28 L;2.550,00;12;8',
    'PAT-201;Camp stove;1.250,00;;14',
  ]);
  await saveScreenshot('giving-import-preview');
});

test('NGO', async ({ panel, saveScreenshot }) => {
  await panel.signIn('ngo@example.org');
  for (const pagePath of ['donations', 'payouts']) {
    await panel.openPage(pagePath);
    await saveScreenshot(`giving-ngo-${pagePath}`);
  }
  await panel.getRow('Patika').first().getByRole('link').click();
  await panel.getRow(panel.t('giving:entryTypes.return')).first().waitFor();
  await saveScreenshot('giving-statement');
  await panel.getButton('giving:confirm.action').click();
  await saveScreenshot('giving-confirm-dialog');
});

test('new brand', async ({ panel, page, saveScreenshot }) => {
  await panel.signIn((await createNamedOrganisation('brand')).email);
  await panel.openPage('products');
  await saveScreenshot('giving-setup');

  const { client, email, organisationId } = await createBrand();
  await panel.signIn(email);
  await panel.openPage('payouts');
  await saveScreenshot('giving-payouts-empty');

  await panel.openPage('brand');
  await panel.getButton('giving:apiKey.create.action').click();
  await panel.confirmDialog('giving:apiKey.create.action');
  await saveScreenshot('giving-api-key');

  const { data: brand } = await getManagedBrand({
    client,
    path: { organisation_id: organisationId },
  });
  const clickId = await createVolunteerClick(
    brand.id,
    await createNamedOrganisation('ngo'),
  );
  const rows = [
    'A-1,sold,180',
    'A-2,sold,64.5',
    'A-1,sold,120',
    'A-2,returned,0',
  ];
  await panel.openPage('sales/import');
  await chooseImportFile(panel, 'january.csv', [
    'Click ID,Order ID,Status,Commission',
    ...rows.map(row => `${clickId},${row}`),
  ]);
  await saveScreenshot('giving-sales-preview');

  await page.route(/\/manage\/.*\/donations/, route =>
    route.fulfill({ status: 500 }),
  );
  await panel.openPage('sales');
  await saveScreenshot('giving-sales-error');
});
