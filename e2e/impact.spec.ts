import { createVolunteer } from './support/api';
import { addCommunity, awardPoints } from './support/communities';
import { expect, test } from './support/fixtures';
import { createVerifiedOrganisation } from './support/organisations';

const SWIPE_Y = 480;

test('an invited volunteer joins a community, adds points to it and leaves', async ({
  phone,
}) => {
  const owner = await createVerifiedOrganisation();
  const community = await addCommunity(owner);
  const volunteer = await createVolunteer();
  await phone.launchAs(volunteer);

  await phone.page.goto(community.inviteUrl);
  await phone.getControl('Join in the app', 'link').click();
  await phone.getControl('Join community').click();
  await expect(phone.getText('Together so far')).toBeVisible();

  await awardPoints(owner, volunteer, 40);
  await phone.getControl('Leaderboard').click();
  await expect(
    phone.getControl('Rank 1: Ece D., 40 points', 'img'),
  ).toBeVisible();

  await phone.getControl('Back').click();
  await phone.getControl('Leave community').click();
  await phone.getControl('Yes, leave').click();
  await phone.getControl('Me', 'tab').click();
  await expect(phone.getText('You earned a badge!')).toBeVisible();
  await expect(phone.getControl('Communities')).toContainText(
    'Do good together',
  );
});

for (const [locale, startX, endX] of [
  ['en', 330, 60],
  ['ar', 60, 330],
] as const) {
  test.describe(locale, () => {
    test.use({ locale });

    test('swiping a recap in reading direction opens its next page', async ({
      page,
      phone,
      t,
    }) => {
      const volunteer = await createVolunteer();
      await awardPoints(await createVerifiedOrganisation(), volunteer, 40);
      await phone.launchAs(volunteer);
      await phone.getControl(t('shell:tabs.Me'), 'tab').click();
      await phone.getControl(t('me:recap.activityCount', { count: 2 })).click();
      await phone.getText(t('me:recap.totalsTitle')).waitFor();

      await page.mouse.move(startX, SWIPE_Y);
      await page.mouse.down();
      await page.mouse.move(endX, SWIPE_Y, { steps: 10 });
      await page.mouse.up();

      await expect(
        phone.getControl(t('me:recap.timelineTitle'), 'heading'),
      ).toBeInViewport({ ratio: 1 });
    });
  });
}
