import { randomUUID } from 'node:crypto';
import {
  createListing,
  type ListingCreate,
  type ManagedListingResponse,
  registerOrganisation,
  type RegisterOrganisationData,
  verifyOrganisation,
} from '../generated';
import { type Account, createSession, createVolunteer } from './api';

const HOUR_MS = 3_600_000;

export interface OrganisationOwner extends Account {
  organisationId: string;
}

export function addHoursToNow(hours: number): string {
  return new Date(Date.now() + hours * HOUR_MS).toISOString();
}

/** Tests share one database, so a random suffix keeps their names apart. */
export function createUniqueName(prefix: string): string {
  return `${prefix} ${randomUUID().slice(0, 6)}`;
}

export async function createVerifiedOrganisation(
  fields: Partial<RegisterOrganisationData['body']> = {},
): Promise<OrganisationOwner> {
  const owner = await createVolunteer({ displayName: 'Selin Kaya' });
  const { data: organisation } = await registerOrganisation({
    client: owner.client,
    body: {
      name: createUniqueName('Open Hands'),
      type: 'ngo',
      city: 'istanbul-tr',
      ...fields,
    },
  });
  const admin = await createSession('admin@example.org');
  await verifyOrganisation({
    client: admin.client,
    path: { organisation_id: organisation.id },
  });
  return { ...owner, organisationId: organisation.id };
}

/** By default the listing has started, so it can be both applied to and completed. */
export async function publishListing(
  owner: OrganisationOwner,
  fields: Partial<ListingCreate> = {},
): Promise<ManagedListingResponse> {
  const { data: listing } = await createListing({
    client: owner.client,
    path: { organisation_id: owner.organisationId },
    body: {
      title: createUniqueName('Pack food parcels'),
      description: 'Help us pack this week’s parcels for 200 families.',
      city: 'istanbul-tr',
      address: 'Moda Community Hall, Kadıköy',
      skills: [],
      startAt: addHoursToNow(-1),
      endAt: addHoursToNow(2),
      slots: 5,
      points: 40,
      ...fields,
    },
  });
  return listing;
}
