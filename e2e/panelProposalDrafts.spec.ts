import { createVerifiedOrganisation } from './support/organisations';
import { DESKTOP_VIEWPORT, Panel } from './support/panel';
import { expect, test } from './support/panelFixtures';
import {
  expectSaveState,
  openSection,
  PROPOSAL_API_PATTERN,
  startProposal,
} from './support/proposals';

const SUMMARY_KEY = 'proposals:fields.summary';

test.use({ viewport: DESKTOP_VIEWPORT });

/** Open a new proposal, and type `text` into its summary while every save fails. */
async function typeUnsavedSummary(panel: Panel, text: string) {
  const owner = await createVerifiedOrganisation();
  const proposal = await startProposal(owner);
  await panel.signIn(owner.email);
  await panel.openPage(proposal.pagePath);
  await panel.page.route(PROPOSAL_API_PATTERN, route =>
    route.request().method() === 'PUT' ? route.abort() : route.continue(),
  );
  await panel.getField(SUMMARY_KEY).fill(text);
  await expectSaveState(panel, 'local');
  return { owner, proposal };
}

test('unsaved text survives a reload, and is saved once the connection returns', async ({
  page,
  panel,
}) => {
  const { proposal } = await typeUnsavedSummary(panel, 'Written on the ferry');

  await page.reload();
  await expect(panel.getField(SUMMARY_KEY)).toHaveValue('Written on the ferry');
  await page.unroute(PROPOSAL_API_PATTERN);

  await expectSaveState(panel, 'saved');
  expect((await proposal.fetchContent()).summary).toBe('Written on the ferry');
});

test('two editors of one proposal lose no text', async ({
  browser,
  page,
  panel,
}) => {
  const { owner, proposal } = await typeUnsavedSummary(panel, 'First summary');
  const otherPanel = new Panel(await browser.newPage(), panel.t);
  await otherPanel.signIn(owner.email);
  await otherPanel.openPage(proposal.pagePath);
  await otherPanel.getField(SUMMARY_KEY).fill('Second summary');
  await openSection(otherPanel, 'need');
  await otherPanel.getField('proposals:fields.need').fill('The need');
  await expectSaveState(otherPanel, 'saved');

  await page.unroute(PROPOSAL_API_PATTERN);
  await expect(page.getByRole('region', { name: 'Summary' })).toContainText(
    /Second summary.*First summary/,
  );
  await panel.getButton('proposals:conflict.action').click();

  const summary = 'Second summary\n\nFirst summary';
  await openSection(otherPanel, 'summary');
  await expect(otherPanel.getField(SUMMARY_KEY)).toHaveValue(summary);
  expect(await proposal.fetchContent()).toMatchObject({
    summary,
    need: 'The need',
  });
  await otherPanel.page.close();
});

test('signing out asks, then erases the local draft', async ({
  page,
  panel,
}) => {
  const readStorage = () => page.evaluate(() => JSON.stringify(localStorage));
  await typeUnsavedSummary(panel, 'Confidential plan');
  expect(await readStorage()).toContain('Confidential plan');

  await page.getByTitle(panel.t('shell:account.label')).click();
  await page.getByRole('menuitem', { name: 'Sign out' }).click();
  await panel
    .getButton('shell:account.signOut', page.getByRole('dialog'))
    .click();
  await page.waitForURL('**/sign-in');

  expect(await readStorage()).not.toContain('Confidential plan');
});
