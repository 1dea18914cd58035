import { readFileSync } from 'node:fs';
import { applyToListing, createCuratedGrant } from './generated';
import { createSession, createVolunteer } from './support/api';
import { completeApplication } from './support/certificates';
import {
  createUniqueName,
  createVerifiedOrganisation,
  publishListing,
} from './support/organisations';
import { DESKTOP_VIEWPORT, type Panel } from './support/panel';
import { expect, test } from './support/panelFixtures';
import { getChecks, openSection } from './support/proposals';

test.use({ viewport: DESKTOP_VIEWPORT });

async function createOrganisationWithHours() {
  const owner = await createVerifiedOrganisation();
  const listing = await publishListing(owner, { category: 'food', hours: 3 });
  const { client } = await createVolunteer();
  const { data } = await applyToListing({
    client,
    path: { listing_id: listing.id },
  });
  await completeApplication(owner, data.id);
  return owner;
}

async function addRow(
  panel: Panel,
  listName: string,
  values: Record<string, string>,
) {
  await panel.getButton(`proposals:rows.${listName}.add`).click();
  for (const [name, value] of Object.entries(values)) {
    await panel.getField(`proposals:rows.${listName}.${name}`).fill(value);
  }
}

test('a coordinator takes a matching grant to an exported proposal', async ({
  page,
  panel,
}) => {
  const title = createUniqueName('Full Plates Fund');
  await createCuratedGrant({
    client: (await createSession('admin@example.org')).client,
    body: {
      title,
      funder: 'Tarla Food Trust',
      url: 'https://grants.example/plates',
      themes: ['food'],
      currency: 'EUR',
      maxAmount: 5000,
      minCoFundingPct: 10,
    },
  });
  await panel.signIn((await createOrganisationWithHours()).email);

  await test.step('save the grant and start a proposal', async () => {
    await panel.openPage('grants');
    await expect(panel.getRow(title)).toContainText('Food: you have 1 listing');
    await panel.getButton('grants:tracking.save', panel.getRow(title)).click();
    await expect(panel.getRow(title)).toContainText('Saved');
    await page.getByRole('link', { name: title }).click();
    await panel.getButton('grants:startProposal').click();
    await panel.getField('proposals:fields.title').fill('Weekend kitchen');
    await panel.confirmDialog('proposals:create.action');
  });

  await test.step('write every section', async () => {
    await panel
      .getField('proposals:fields.summary')
      .fill('We cook on Sundays.');
    await openSection(panel, 'need');
    await panel.getField('proposals:fields.need').fill('So far we have given');
    await openSection(panel, 'target_group');
    await panel.getField('proposals:fields.targetGroup').fill('200 families');
    await openSection(panel, 'objectives');
    await addRow(panel, 'objectives', {
      description: 'Less hunger',
      indicator: 'Meals served',
      target: '2400',
    });
    await openSection(panel, 'activities');
    await addRow(panel, 'activities', { description: 'Cook and deliver' });
    await openSection(panel, 'risks');
    await addRow(panel, 'risks', {
      description: 'Too few cooks',
      mitigation: 'A reserve list',
    });
    await openSection(panel, 'budget');
    await addRow(panel, 'costs', {
      description: 'Meals',
      quantity: '2400',
      unitCost: '2,35',
    });
  });

  await test.step('fix what the checks flag', async () => {
    const checks = getChecks(panel);
    await expect(checks).toContainText('maximum of €5,000');
    await checks.getByText('Support the need with a figure').click();
    await panel.getButton('proposals:citations.open').click();
    await page.getByRole('button', { name: 'Volunteer hours' }).click();
    await expect(panel.getField('proposals:fields.need')).toBeFocused();
    await page.keyboard.type('.');
    await expect(panel.getField('proposals:fields.need')).toHaveValue(
      /^So far we have given 3 volunteer hours \(.+\) \[1\]\.$/,
    );
    await checks.getByText('maximum of €5,000').click();
    await addRow(panel, 'coFunding', {
      description: 'Own funds',
      amount: '640',
    });
    await expect(checks).toContainText('All checks passed');
  });

  await test.step('export', async () => {
    const downloadEvent = page.waitForEvent('download');
    await panel.getButton('proposals:export.docx').click();
    const download = await downloadEvent;
    expect(download.suggestedFilename()).toBe('Weekend kitchen.docx');
    expect(
      readFileSync(await download.path()).includes('word/document.xml'),
    ).toBe(true);

    await panel.getButton('proposals:export.preview').click();
    await expect(page.getByRole('article')).toContainText('5,000.00 EUR');
    await expect(page.getByRole('article')).toContainText(
      'Hours on valid certificates issued by',
    );
  });
});

test('an uploaded document is private and can be downloaded', async ({
  page,
  panel,
}) => {
  const buffer = Buffer.from('site,count\nModa,412\n');
  await panel.signIn((await createVerifiedOrganisation()).email);
  await panel.openPage('library?view=documents');
  await panel.getButton('library:form.add.file').click();
  await page
    .locator('input[type=file]')
    .setInputFiles({ name: 'Sayım.csv', mimeType: 'text/csv', buffer });
  await panel.getField('library:form.source').fill('Our survey');
  await panel.getField('library:form.tags').pressSequentially('litter\n');
  await panel.confirmDialog('components:save');
  await expect(panel.getRow('Sayım')).toContainText(/litter.*Private/);

  const downloadEvent = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Download' }).click();

  expect(readFileSync(await (await downloadEvent).path())).toEqual(buffer);
});

test('an administrator adds a grant and withdraws it', async ({ panel }) => {
  const title = createUniqueName('Harbour Fund');
  await panel.signIn('admin@example.org');
  await panel.open('admin/grants');
  await panel.getButton('grants:form.addCurated').click();
  await panel.getField('grants:form.title').fill(title);
  await panel.getField('grants:funder').fill('Lodos Sea Foundation');
  await panel.getField('grants:officialPage').fill('lodos.example/harbour');
  await panel.getField('grants:form.maxAmount').fill('25000');
  await panel.confirmDialog('components:save');
  await expect(panel.getRow(title)).toContainText('Up to ₺25,000');

  await panel.selectRowAction(panel.getRow(title), 'grants:withdraw.action');
  await panel.confirmDialog('grants:withdraw.action');

  await expect(panel.getRow(title)).toContainText('Withdrawn');
});
