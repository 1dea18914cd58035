import { createSafeContext } from '@mantine/core';
import type { ManagedOrganisationResponse } from '../api/generated';

/** `useOrganisation` returns the organisation in the URL, with the user's `role` in it. */
export const [OrganisationContext, useOrganisation] =
  createSafeContext<ManagedOrganisationResponse>(
    'useOrganisation requires a route inside OrganisationLayout',
  );

export function getOrganisationPath(
  organisationId: string,
  pagePath = 'overview',
): string {
  return `/organisations/${organisationId}/${pagePath}`;
}

/** Return a function that turns a `pagePath` such as `events/new` into a link target. */
export function useOrganisationPath(): (pagePath: string) => string {
  const { id } = useOrganisation();
  return pagePath => getOrganisationPath(id, pagePath);
}

/** Return the `path` option of a request below the current organisation. */
export function useOrganisationParameter(): { organisation_id: string } {
  return { organisation_id: useOrganisation().id };
}
