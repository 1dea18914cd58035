import {
  type BloodRequestCreate,
  type BloodRequestDetail,
  type BloodType,
  createBloodRequest,
  respondToBloodRequest,
  setBloodType,
  type UpdateMeData,
} from '../generated';
import { type Account, createVolunteer } from './api';
import { addHoursToNow, createUniqueName } from './organisations';

export async function createDonor(
  bloodType: BloodType,
  profile: UpdateMeData['body'] = {},
): Promise<Account> {
  const donor = await createVolunteer(profile);
  await setBloodType({
    client: donor.client,
    body: { bloodType, source: 'manual' },
  });
  return donor;
}

export async function publishBloodRequest(
  creator: Account,
  fields: Partial<BloodRequestCreate> = {},
): Promise<BloodRequestDetail> {
  const { data: request } = await createBloodRequest({
    client: creator.client,
    body: {
      bloodType: 'A+',
      units: 3,
      hospitalName: createUniqueName('Bosphorus Hospital'),
      address: 'Rıhtım Cd. 14, Kadıköy',
      contactPhone: '+905012345678',
      neededBy: addHoursToNow(6),
      ...fields,
    },
  });
  return request;
}

export async function offerHelp(
  donor: Account,
  request: BloodRequestDetail,
): Promise<void> {
  await respondToBloodRequest({
    client: donor.client,
    path: { request_id: request.id },
  });
}
