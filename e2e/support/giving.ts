import {
  chooseNgo,
  createClick,
  createPayout,
  listBalances,
  type PayoutResponse,
  saveBrand,
} from '../generated';
import { createVolunteer } from './api';
import { API_URL } from './environment';
import {
  createUniqueName,
  createVerifiedOrganisation,
  type OrganisationOwner,
} from './organisations';

export const SAMPLE_SHOP_URL = `${API_URL}/dev/shop`;

export interface NamedOwner extends OrganisationOwner {
  name: string;
}

export async function createNamedOrganisation(
  type: 'ngo' | 'brand',
): Promise<NamedOwner> {
  const name = createUniqueName(type === 'ngo' ? 'Young Readers' : 'Defter');
  return { ...(await createVerifiedOrganisation({ name, type })), name };
}

/** Its sample shop sells a gift card of ₺1,000, which donates ₺10. */
export async function createBrand(): Promise<NamedOwner> {
  const owner = await createNamedOrganisation('brand');
  await saveBrand({
    client: owner.client,
    path: { organisation_id: owner.organisationId },
    body: {
      name: owner.name,
      trackingBaseUrl: SAMPLE_SHOP_URL,
      currency: 'TRY',
      commissionRatePct: '2',
      sharePct: '50',
    },
  });
  return owner;
}

/** Tap Shop as a new volunteer who supports `ngo`, and return the click's id. */
export async function createVolunteerClick(
  brandId: string,
  ngo: OrganisationOwner,
): Promise<string> {
  const { client } = await createVolunteer();
  await chooseNgo({ client, body: { ngoId: ngo.organisationId } });
  const { data } = await createClick({ client, path: { brand_id: brandId } });
  return data.clickId;
}

export async function payFirstBalance({
  client,
  organisationId,
}: OrganisationOwner): Promise<PayoutResponse> {
  const path = { organisation_id: organisationId };
  const { data: balances } = await listBalances({ client, path });
  const { data: payout } = await createPayout({
    client,
    path,
    body: { ...balances.items[0], bankReference: 'EFT-1' },
  });
  return payout;
}
