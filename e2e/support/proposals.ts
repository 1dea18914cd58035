import { expect, type Locator } from '@playwright/test';
import {
  createProposal,
  getProposal,
  type ProposalContent,
  saveProposal,
} from '../generated';
import type { OrganisationOwner } from './organisations';
import type { Panel } from './panel';

/** Matches the editor's requests, and not its page. */
export const PROPOSAL_API_PATTERN = '**/manage/**/proposals/*';

/** Create a proposal, and return its page and API access to its saved content. */
export async function startProposal({
  client,
  organisationId,
}: OrganisationOwner) {
  const { data: proposal } = await createProposal({
    client,
    path: { organisation_id: organisationId },
    body: { title: 'Reading together', language: 'en' },
  });
  const options = {
    client,
    path: { organisation_id: organisationId, proposal_id: proposal.id },
  };

  return {
    pagePath: `proposals/${proposal.id}`,
    fetchContent: async () => (await getProposal(options)).data.content,
    async saveChanges(changes: Partial<ProposalContent>): Promise<void> {
      const { version, content } = (await getProposal(options)).data;
      await saveProposal({
        ...options,
        body: { version, content: { ...content, ...changes } },
      });
    },
  };
}

export function getChecks({ page, t }: Panel): Locator {
  return page.getByRole('region', { name: t('proposals:checks.title') });
}

export async function openSection(
  { page, t }: Panel,
  section: string,
): Promise<void> {
  await page
    .getByRole('navigation', { name: t('proposals:progress.navigation') })
    .getByText(t(`proposals:sections.${section}.title`))
    .first()
    .click();
}

export async function expectSaveState(
  { page, t }: Panel,
  saveState: string,
): Promise<void> {
  await expect(
    page
      .getByRole('status')
      .getByText(t(`proposals:saveStates.${saveState}`), { exact: true }),
  ).toBeVisible();
}
