import { createVerifiedOrganisation } from '../../support/organisations';
import { test } from '../../support/panelFixtures';
import {
  expectSaveState,
  openSection,
  PROPOSAL_API_PATTERN,
  startProposal,
} from '../../support/proposals';

const FULL_PAGE = { fullPage: true };

test('grants', async ({ page, panel, saveScreenshot }) => {
  await panel.signIn('ngo@example.org');
  await panel.openPage('grants?filter=open');
  await saveScreenshot('grants');

  await page
    .getByRole('tab', { name: panel.t('grants:views.tracker') })
    .click();
  await page.getByText(panel.t('grants:tracking.reminders')).waitFor();
  await saveScreenshot('grants-tracker');

  await panel.getButton('grants:form.addPrivate').click();
  await saveScreenshot('grant-form');
  await panel.confirmDialog('components:cancel');

  await page.getByRole('link', { name: 'Living Shores Fund' }).click();
  await page.getByRole('link', { name: 'Shore Guardians' }).waitFor();
  await saveScreenshot('grant');
});

test('grant curation', async ({ panel, saveScreenshot }) => {
  await panel.signIn('admin@example.org');
  await panel.open('admin/grants');
  await panel.waitForContent();
  await saveScreenshot('grants-curation');
});

test('data library', async ({ page, panel, saveScreenshot }) => {
  await panel.signIn('ngo@example.org');
  await panel.openPage('library');
  await saveScreenshot('library-charts', FULL_PAGE);

  await panel.getButton('library:formats.table').click();
  await saveScreenshot('library-table');

  for (const view of ['platform', 'documents']) {
    await page
      .getByRole('tab', { name: panel.t(`library:views.${view}`) })
      .click();
    await panel.waitForContent();
    await saveScreenshot(`library-${view}`);
  }

  await panel.getButton('library:form.add.file').click();
  await panel.getButton('components:save').click();
  await saveScreenshot('library-upload');
});

test('proposal editor', async ({ page, panel, saveScreenshot }) => {
  await panel.signIn('ngo@example.org');
  await panel.openPage('proposals');
  await saveScreenshot('proposals');

  await page.getByRole('link', { name: 'Shore Guardians' }).click();
  for (const section of [
    'summary',
    'objectives',
    'activities',
    'risks',
    'budget',
    'need',
  ]) {
    await openSection(panel, section);
    await saveScreenshot(`proposal-${section}`, FULL_PAGE);
  }

  await panel.getButton('proposals:citations.open').click();
  await panel.waitForContent();
  await saveScreenshot('proposal-figures');
  await panel.confirmDialog('components:close');

  await panel.getButton('proposals:export.preview').click();
  await page.getByRole('article').waitFor();
  await saveScreenshot('proposal-preview');
  await page.emulateMedia({ media: 'print' });
  await saveScreenshot('proposal-print', FULL_PAGE);
});

test('proposal save states', async ({ page, panel, saveScreenshot }) => {
  const owner = await createVerifiedOrganisation();
  const proposal = await startProposal(owner);
  await panel.signIn(owner.email);
  await panel.openPage(proposal.pagePath);
  await panel.getButton('proposals:guide.showExample').click();
  await saveScreenshot('proposal-new');

  await page.route(PROPOSAL_API_PATTERN, route => route.abort());
  await panel
    .getField('proposals:fields.summary')
    .fill('Forty volunteers will read with 120 children twice a week.');
  await expectSaveState(panel, 'local');
  await saveScreenshot('proposal-offline');

  await proposal.saveChanges({
    summary: 'We will open reading corners in three primary schools.',
  });
  await page.unroute(PROPOSAL_API_PATTERN);
  await expectSaveState(panel, 'conflict');
  await saveScreenshot('proposal-conflict');
});

test('empty resources', async ({ panel, saveScreenshot }) => {
  await panel.signIn((await createVerifiedOrganisation()).email);
  for (const [name, pagePath] of [
    ['grants-tracker', 'grants?view=tracker'],
    ['library-charts', 'library'],
    ['library-documents', 'library?view=documents'],
    ['proposals', 'proposals'],
  ]) {
    await panel.openPage(pagePath);
    await saveScreenshot(`${name}-empty`);
  }

  await panel.getButton('proposals:create.title').click();
  await saveScreenshot('proposal-form');
});
