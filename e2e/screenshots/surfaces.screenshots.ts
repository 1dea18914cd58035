import { cancelRegistration } from '../generated';
import { createSession } from '../support/api';
import { publishEvent, registerAttendee } from '../support/events';
import { PREVIEW_URL } from '../support/environment';
import { expect, test } from '../support/fixtures';
import {
  addHoursToNow,
  createVerifiedOrganisation,
} from '../support/organisations';

test('countdown and system surfaces', async ({
  page,
  phone,
  t,
  saveScreenshot,
}) => {
  const volunteer = await createSession('deniz@example.org');
  const event = await publishEvent(await createVerifiedOrganisation(), {
    title: 'Repair café',
    city: 'izmir-tr',
    address: 'Alsancak Community Hall',
    startAt: addHoursToNow(1.5),
    endAt: addHoursToNow(4),
  });
  const registration = await registerAttendee(volunteer, event.id);
  await phone.launchAs(volunteer);
  await phone.openItem('event', event.id);

  await phone.setFakeState('countdown', { isEnabled: false });
  await phone.getControl(t('events:countdown.start')).click();
  await phone.getText(t('events:countdown.deniedTitle')).waitFor();
  await saveScreenshot('countdown-denied');
  await phone.getControl(t('components:openSettings')).click();

  await phone.setFakeState('countdown', { isEnabled: true });
  await phone.getControl(t('events:countdown.start')).click();
  await phone.getText(t('events:countdown.running.message')).waitFor();
  await saveScreenshot('countdown-started');

  // A wide window has the dev controls, which draw the surfaces.
  await page.setViewportSize({ width: 920, height: 1400 });
  await page.goto(PREVIEW_URL);
  const surfaces = page.getByRole('region', { name: 'System surfaces' });
  const app = page.frameLocator('iframe');
  await surfaces.getByLabel('Share link').fill(registration.event.shareUrl);
  await surfaces.getByText('Receive in Messages').click();
  await expect(app.getByText(t('discover:feed.sharedWithYou'))).toBeVisible();
  await surfaces.evaluate(element => element.scrollIntoView());
  await saveScreenshot('system-surfaces');

  await surfaces.getByText('tickets', { exact: true }).click();
  await expect(
    app.getByRole('heading', { name: t('events:tickets.title') }),
  ).toBeVisible();

  // Other screenshots show the same sample volunteer's tickets.
  await cancelRegistration({
    client: volunteer.client,
    path: { registration_id: registration.id },
  });
});
