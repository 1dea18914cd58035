import { getImpactOverview } from '../generated';
import { createSession, createVolunteer } from '../support/api';
import { awardPoints } from '../support/communities';
import { test } from '../support/fixtures';
import { createVerifiedOrganisation } from '../support/organisations';

test.describe('sample volunteer', () => {
  test.beforeEach(async ({ phone, t }) => {
    await phone.launchAs(await createSession('deniz@example.org'));
    await phone.getControl(t('shell:tabs.Me'), 'tab').click();
    await phone.getControl(t('me:badges.viewAll')).waitFor();
  });

  test('Me tab, badges, points and map', async ({
    phone,
    t,
    saveScreenshot,
  }) => {
    await saveScreenshot('me');

    await phone.getControl(t('me:badges.viewAll')).click();
    await saveScreenshot('me-badges');
    await phone.getControl(t('common:badges.first_step.name')).click();
    await saveScreenshot('me-badge-earned');
    await phone.goBack(t);
    await phone.getControl(t('common:badges.unstoppable.name')).click();
    await saveScreenshot('me-badge-locked');
    await phone.goBack(t);
    await phone.goBack(t);

    await phone.getControl(t('me:map.title')).click();
    await phone.getControl(t('me:map.label'), 'img').locator('svg').waitFor();
    await saveScreenshot('me-map');
    await phone.getControl(/Bursa|بورصة|Бурса/, 'radio').click();
    await saveScreenshot('me-map-city');
    await phone.goBack(t);

    await phone.getControl(t('me:points.title')).click();
    await saveScreenshot('me-points');
    await phone.goBack(t);
    await phone.setFakeState('network', { isConnected: false });
    await phone.getControl(t('me:openSettings')).scrollIntoViewIfNeeded();
    await saveScreenshot('me-offline');
  });

  test('recaps', async ({ phone, t, saveScreenshot }) => {
    const { client } = await createSession('deniz@example.org');
    const { latestRecap } = (await getImpactOverview({ client })).data;
    const nextButton = phone.getControl(t('me:recap.nextPage'));
    await phone
      .getControl(
        t('me:recap.activityCount', { count: latestRecap?.activityCount }),
      )
      .click();
    await nextButton.waitFor();
    await saveScreenshot('me-recap');
    await nextButton.click();
    await saveScreenshot('me-recap-calendar');

    await phone.getControl(t('me:recap.year'), 'tab').click();
    for (const pageName of ['year', 'activities', 'causes', 'badges']) {
      await nextButton.click();
      await saveScreenshot(`me-recap-${pageName}`);
    }
    await phone.getControl(t('me:recap.month'), 'tab').click();
    await phone.getControl(/\d{4}/).click();
    await saveScreenshot('me-recap-periods');
  });

  test('leaderboards', async ({ phone, t, saveScreenshot }) => {
    await phone.getControl(t('me:leaderboard.title')).click();
    await saveScreenshot('me-leaderboard');
    await phone.getControl(t('me:leaderboard.periods.month')).click();
    await phone
      .getControl(t('me:leaderboard.periods.all_time'), 'radio')
      .click();
    await phone.getControl(t('me:leaderboard.scopes.city'), 'tab').click();
    await saveScreenshot('me-leaderboard-city');
    await phone
      .getControl(t('me:leaderboard.scopes.communities'), 'tab')
      .click();
    await saveScreenshot('me-leaderboard-communities');
  });

  test('communities', async ({ phone, t, saveScreenshot }) => {
    await phone.getControl(t('communities:title')).click();
    await saveScreenshot('community-list');
    await phone.getControl('Campus Volunteers').click();
    await phone.getText(t('communities:totals.title')).waitFor();
    await saveScreenshot('community');
    await phone.getControl(t('communities:leave.action')).click();
    await saveScreenshot('community-leave');
    await phone.getControl(t('communities:leave.cancel')).click();
    await phone.getControl(t('communities:invite.action')).click();
    await saveScreenshot('community-share');
  });
});

test('empty states', async ({ phone, t, saveScreenshot }) => {
  await phone.launchAs(await createVolunteer({ city: 'sinop-tr' }));
  await phone.getControl(t('shell:tabs.Me'), 'tab').click();
  await phone.getText(t('me:streak.start')).waitFor();
  await saveScreenshot('me-empty');
  for (const topic of ['recap', 'leaderboard', 'map', 'points']) {
    await phone.getControl(t(`me:${topic}.title`)).click();
    await phone.getText(t(`me:${topic}.emptyTitle`)).waitFor();
    await saveScreenshot(`me-empty-${topic}`);
    await phone.goBack(t);
  }
  await phone.getControl(t('communities:title')).click();
  await saveScreenshot('community-list-empty');
});

test('first badge', async ({ phone, t, saveScreenshot }) => {
  const volunteer = await createVolunteer({ city: 'bursa-tr' });
  await awardPoints(await createVerifiedOrganisation(), volunteer, 40);
  await phone.launchAs(volunteer);
  await phone.getControl(t('shell:tabs.Me'), 'tab').click();
  await phone.getText(t('me:badges.celebration')).waitFor();
  await saveScreenshot('me-badge-celebration');
});

test('invitations', async ({ phone, t, saveScreenshot }) => {
  await phone.launchAs(await createVolunteer());
  await phone.openItem('invite', '00000000');
  await phone.getText(t('communities:join.invalidTitle')).waitFor();
  await saveScreenshot('community-invite-refused');

  await phone.getControl(t('communities:join.title')).click();
  const codeField = phone.getControl(t('communities:join.code'), 'textbox');
  await codeField.fill('WAVE0000');
  await codeField.press('Enter');
  await saveScreenshot('community-code-error');
  await codeField.fill('wave 2345');
  await codeField.press('Enter');
  await phone.getControl(t('communities:join.action')).waitFor();
  await saveScreenshot('community-invite');
});

for (const failure of ['pending', 'error'] as const) {
  test(`requests ${failure}`, async ({ phone, t, saveScreenshot }) => {
    await phone.breakRequests('/impact', failure);
    await phone.breakRequests('/leaderboards', failure);
    await phone.launchAs(await createVolunteer());
    await phone.getControl(t('shell:tabs.Me'), 'tab').click();
    await saveScreenshot(`me-${failure}`);

    await phone.getControl(t('me:leaderboard.title')).click();
    await saveScreenshot(`me-leaderboard-${failure}`);
  });
}
