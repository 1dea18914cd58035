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
import type { Phone } from './phone';
import type { Translate } from './translations';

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

export async function openRequestForm(
  phone: Phone,
  t: Translate,
  creator: Account,
): Promise<void> {
  await phone.launchAs(creator);
  await phone.getControl(t('shell:tabs.Blood'), 'tab').click();
  await phone.getControl(t('blood:actions.create')).click();
}

/** Fill the required fields of the open form, for A+ blood within 12 hours. */
export async function fillRequestForm(
  phone: Phone,
  t: Translate,
  hospitalName: string,
): Promise<void> {
  const texts = {
    hospitalName,
    address: 'Rıhtım Cd. 14, Kadıköy',
    contactPhone: '0501 234 56 78',
  };
  await phone
    .getControl(t('common:bloodTypes.positive', { group: 'A' }), 'radio')
    .click();
  await phone
    .getControl(t('blood:deadline.hours', { count: 12 }), 'radio')
    .click();
  for (const [field, text] of Object.entries(texts)) {
    await phone.getControl(t(`blood:form.${field}`), 'textbox').fill(text);
  }
}
