import { createVolunteer } from '../support/api';
import { expect, test } from '../support/fixtures';
import { openSettings } from '../support/settings';

test('health import', async ({ phone, t, saveScreenshot }) => {
  const volunteer = await createVolunteer();
  const readButton = phone.getControl(t('health:healthConnect.read'));

  async function openBloodTypeForm() {
    await openSettings(phone, t);
    await phone.getControl(t('settings:bloodType.title')).first().click();
  }

  async function saveSectionScreenshot(name: string) {
    await phone
      .getText(t('settings:health.explanation'))
      .scrollIntoViewIfNeeded();
    await saveScreenshot(name);
  }

  await phone.launchAs(volunteer);
  await openBloodTypeForm();
  await saveSectionScreenshot('health-without-consent');

  await phone.getControl(t('settings:health.consent'), 'switch').click();
  await readButton.click();
  await saveScreenshot('health-confirmation');

  await phone.getControl(t('health:confirmation.confirm')).click();
  await expect(phone.getText(t('settings:bloodType.fromHealth'))).toBeVisible();

  await phone.setFakeState('health', { bloodType: null });
  await openBloodTypeForm();
  await readButton.click();
  await saveSectionScreenshot('health-not-found');

  await phone.setFakeState('health', { permissionStatus: 'denied' });
  await readButton.click();
  await saveSectionScreenshot('health-denied');

  await phone.setFakeState('health', { shouldFail: true });
  await readButton.click();
  await saveSectionScreenshot('health-failed');

  await phone.setFakeState('health', { isAvailable: false });
  await openBloodTypeForm();
  await saveSectionScreenshot('health-unavailable');
});
