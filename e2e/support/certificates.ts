import { updateApplication } from '../generated';
import type { OrganisationOwner } from './organisations';

/** Accept and complete a pending application, which issues its certificate. */
export async function completeApplication(
  { client }: OrganisationOwner,
  applicationId: string,
): Promise<void> {
  for (const status of ['accepted', 'completed'] as const) {
    await updateApplication({
      client,
      path: { application_id: applicationId },
      body: { status },
    });
  }
}
