import { getMe } from './generated';
import { createDonor } from './support/blood';
import { expect, test } from './support/fixtures';
import { openSettings } from './support/settings';

test('a blood type read with consent gives way to the manual one when consent ends', async ({
  phone,
  t,
}) => {
  const donor = await createDonor('B-');
  const fetchProfile = async () => (await getMe({ client: donor.client })).data;
  const consentSwitch = phone.getControl(
    t('settings:health.consent'),
    'switch',
  );
  await phone.launchAs(donor);
  await openSettings(phone, t);
  await phone.getControl('Blood type').click();

  await consentSwitch.click();
  await phone.getControl('Read from Health Connect').click();
  await phone.getControl('Yes, save it').click();
  await expect
    .poll(fetchProfile)
    .toMatchObject({ bloodType: 'A+', bloodTypeSource: 'health' });

  await consentSwitch.click();
  await expect
    .poll(fetchProfile)
    .toMatchObject({ bloodType: 'B-', bloodTypeSource: 'manual' });
});
