import { publishEvent } from '../../support/events';
import {
  addHoursToNow,
  createVerifiedOrganisation,
} from '../../support/organisations';
import type { Panel } from '../../support/panel';
import { expect, test } from '../../support/panelFixtures';
import { runServerModule } from '../../support/serverCommands';

const SHORT_BATCH_SIZE = 10;

async function openSampleEvent(panel: Panel): Promise<void> {
  await panel.signIn('ngo@example.org');
  await panel.openPage('events');
  await panel
    .getRow(panel.t('opportunities:phases.checkinOpen'))
    .getByRole('link')
    .click();
  await expect(panel.getButton('eventDay:badges.title')).toBeEnabled();
  await panel.waitForContent();
}

test('page and dialogs', async ({ panel, page, saveScreenshot }) => {
  await openSampleEvent(panel);
  await saveScreenshot('event-day');

  for (const [name, buttonKey] of [
    ['badges', 'eventDay:badges.title'],
    ['announcement', 'announcements:compose.events'],
    ['staff', 'eventDay:staff.add'],
  ]) {
    await panel.getButton(buttonKey).click();
    await page.getByRole('dialog').waitFor();
    await saveScreenshot(`event-day-${name}`);
    await panel.confirmDialog('components:cancel');
  }

  await page.getByRole('main').locator('[aria-haspopup=menu]').first().click();
  await page
    .getByRole('menuitem', { name: panel.t('opportunities:events.cancel') })
    .click();
  await saveScreenshot('event-day-cancel');
  await panel.confirmDialog('components:goBack');

  await panel.getButton('eventDay:posters.create').click();
  await panel.getButton('eventDay:staff.add').click();
  await panel.getField('team:email').fill('gate@example.org');
  await panel.confirmDialog('eventDay:staff.add');
  await page
    .getByRole('button', {
      name: panel.t('eventDay:attendees.groups.waitlisted'),
    })
    .click();
  await page.evaluate(() => window.scrollTo(0, 0));
  await saveScreenshot('event-day-waitlist', { fullPage: true });
});

test('full-screen code', async ({ panel, page, context, saveScreenshot }) => {
  await page.route('**/checkin-token-batches', async route => {
    const { payloads } = await (await route.fetch()).json();
    await route.fulfill({
      json: { payloads: payloads.slice(0, SHORT_BATCH_SIZE) },
    });
    await page.route('**/checkin-token-batches', refill => refill.abort());
  });
  await openSampleEvent(panel);
  await panel.getButton('eventDay:code.openFullScreen').click();
  await saveScreenshot('event-day-code');

  const dialog = page.getByRole('dialog');
  await context.setOffline(true);
  await saveScreenshot('event-day-code-offline');
  await expect(dialog).toContainText(panel.t('eventDay:code.offlineMessage'));
  await saveScreenshot('event-day-code-exhausted');

  await page.unrouteAll();
  await context.setOffline(false);
  await expect(
    dialog.getByRole('img', { name: panel.t('eventDay:code.label') }),
  ).toBeVisible();
});

test('empty and failed list', async ({ panel, page, saveScreenshot }) => {
  const owner = await createVerifiedOrganisation();
  const event = await publishEvent(owner, {
    startAt: addHoursToNow(48),
    endAt: addHoursToNow(50),
  });
  await panel.signIn(owner.email);
  await panel.openPage(`events/${event.id}`);
  await panel.getButton('eventDay:badges.title').focus();
  await saveScreenshot('event-day-empty', { fullPage: true });

  await page.route(/\/(attendees|staff)$/, route => route.abort());
  await panel.openPage(`events/${event.id}`);
  await saveScreenshot('event-day-error', { fullPage: true });
});

test('large event', async ({ panel, page, saveScreenshot }) => {
  const owner = await createVerifiedOrganisation();
  const event = await publishEvent(owner, {
    city: 'edirne-tr',
    capacity: 1200,
  });
  await runServerModule('benchmarks.fill_event', event.id);
  await panel.signIn(owner.email);
  await panel.openPage(`events/${event.id}`);
  await page
    .getByRole('region', { name: panel.t('eventDay:attendees.title') })
    .press('End');
  await expect(page.locator('[aria-rowindex="1201"]')).toBeVisible();
  await saveScreenshot('event-day-last-row');

  await panel.getButton('eventDay:badges.title').click();
  const firstRequest = page.waitForRequest(/name-badges/);
  await panel.getButton('eventDay:badges.download').click();
  await firstRequest;
  // The second file stays pending.
  await page.route(/name-badges/, () => {});
  await page.waitForEvent('download', { timeout: 0 });
  await saveScreenshot('event-day-badges-progress');
});
