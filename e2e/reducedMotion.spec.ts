import type { Locator } from '@playwright/test';
import { createVolunteer } from './support/api';
import { expect, test } from './support/fixtures';
import type { Phone } from './support/phone';
import { openSettings } from './support/settings';
import type { Translate } from './support/translations';

const SAMPLED_FRAME_COUNT = 30;
/** Without an animation, an element has only its initial and its final state. */
const MAX_STATIC_STATE_COUNT = 2;

/** Press `control`, and return the largest number of transforms and opacities that one element then takes. */
function countStatesAfterPress(control: Locator): Promise<number> {
  return control.evaluate(async (button: HTMLElement, frameCount) => {
    const statesByElement = new Map<Element, Set<string>>();
    button.click();
    for (let frameIndex = 0; frameIndex < frameCount; frameIndex++) {
      await new Promise(requestAnimationFrame);
      for (const element of document.querySelectorAll('div')) {
        const { transform, opacity } = getComputedStyle(element);
        const states = statesByElement.get(element) ?? new Set();
        statesByElement.set(element, states.add(`${transform} ${opacity}`));
      }
    }
    return Math.max(...[...statesByElement.values()].map(({ size }) => size));
  }, SAMPLED_FRAME_COUNT);
}

/** Trigger each kind of animation from the settings screen, and return the kinds that ran. */
async function findAnimations(phone: Phone, t: Translate): Promise<string[]> {
  const stateCounts: Record<string, number> = {};
  const pressAndCount = (key: string) =>
    countStatesAfterPress(phone.getControl(t(key)));

  stateCounts.sheet = await pressAndCount('settings:appearance.title');
  await phone.getControl(t('components:close')).click();

  await phone.breakRequests('/', 'pending');
  stateCounts.skeleton = await pressAndCount('settings:blockedUsers');
  await phone.getControl(t('components:back')).click();

  stateCounts.spinner = await pressAndCount('settings:export.title');

  return Object.keys(stateCounts).filter(
    kind => stateCounts[kind] > MAX_STATIC_STATE_COUNT,
  );
}

test.beforeEach(async ({ phone }) => {
  await phone.launchAs(await createVolunteer());
});

test('animations run by default', async ({ phone, t }) => {
  await openSettings(phone, t);

  expect(await findAnimations(phone, t)).toEqual([
    'sheet',
    'skeleton',
    'spinner',
  ]);
});

test('the system’s reduced-motion setting stops animations', async ({
  page,
  phone,
  t,
}) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await openSettings(phone, t);

  expect(await findAnimations(phone, t)).toEqual([]);
});

test('the app’s reduced-motion setting stops animations', async ({
  phone,
  t,
}) => {
  await openSettings(phone, t);

  await phone.getControl(t('settings:motion.title'), 'switch').click();

  expect(await findAnimations(phone, t)).toEqual([]);
});
