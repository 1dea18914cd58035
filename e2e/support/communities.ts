import {
  applyToListing,
  type CommunityResponse,
  createCommunity,
} from '../generated';
import type { Account } from './api';
import { completeApplication } from './certificates';
import {
  createUniqueName,
  type OrganisationOwner,
  publishListing,
} from './organisations';

export async function addCommunity({
  client,
  organisationId,
}: OrganisationOwner): Promise<CommunityResponse> {
  const { data: community } = await createCommunity({
    client,
    path: { organisation_id: organisationId },
    body: { name: createUniqueName('Weekend Crew') },
  });
  return community;
}

/** Make the account complete a new listing that is worth `points`. */
export async function awardPoints(
  owner: OrganisationOwner,
  { client }: Account,
  points: number,
): Promise<void> {
  const listing = await publishListing(owner, { city: 'bursa-tr', points });
  const { data: application } = await applyToListing({
    client,
    path: { listing_id: listing.id },
    body: {},
  });
  await completeApplication(owner, application.id);
}
