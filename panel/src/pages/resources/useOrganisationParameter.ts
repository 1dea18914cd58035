import { useOrganisation } from '../../session/useOrganisation';

/** Return the `path` option of a request below the current organisation. */
export function useOrganisationParameter(): { organisation_id: string } {
  return { organisation_id: useOrganisation().id };
}
