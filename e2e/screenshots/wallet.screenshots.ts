import { createSession, createVolunteer } from '../support/api';
import { publishEvent, registerAttendee } from '../support/events';
import { expect, test } from '../support/fixtures';
import {
  addHoursToNow,
  createVerifiedOrganisation,
} from '../support/organisations';
import { openMeTab } from '../support/settings';

test('ticket', async ({ phone, t, saveScreenshot }) => {
  const event = await publishEvent(await createVerifiedOrganisation(), {
    title: 'Repair café',
    city: 'izmir-tr',
    address: 'Alsancak Community Hall',
    startAt: addHoursToNow(1),
    endAt: addHoursToNow(4),
  });
  const volunteer = await createVolunteer();
  await registerAttendee(volunteer, event.id);
  await phone.launchAs(volunteer);
  await phone.openItem('event', event.id);
  await phone.getControl(t('wallet:addTicket')).click();
  await expect(phone.getText(t('wallet:added'))).toBeVisible();
  await saveScreenshot('wallet-ticket-added');

  await phone.setFakeState('wallet', { provider: null });
  await phone.launch();
  await phone.openItem('event', event.id);
  await phone.getControl(t('wallet:addTicket')).click();
  await saveScreenshot('wallet-ticket-file');

  const download = phone.page.waitForEvent('download');
  await phone.getControl(t('wallet:addTo.file')).click();
  expect((await download).suggestedFilename()).toBe('damla-ticket.pkpass');
});

test('volunteer card', async ({ phone, t, saveScreenshot }) => {
  const account = await createSession('deniz@example.org');
  await phone.launchAs(account);
  await openMeTab(phone, t);
  const cardRow = phone.getControl(t('wallet:card.title'));
  await cardRow.scrollIntoViewIfNeeded();
  await saveScreenshot('wallet-card-row');

  await cardRow.click();
  await saveScreenshot('wallet-card');

  await phone.getControl(t('wallet:addTo.google')).click();
  await expect(phone.getText(t('wallet:added'))).toBeVisible();

  await phone.setFakeState('wallet', { provider: null });
  await openMeTab(phone, t);
  await cardRow.click();
  await phone.setFakeState('network', { isConnected: false });
  await saveScreenshot('wallet-card-file-offline');
});
