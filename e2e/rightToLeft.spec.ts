import { readFileSync } from 'node:fs';
import path from 'node:path';
import { findAccessibilityFaults } from './support/accessibility';
import { ROOT_DIRECTORY } from './support/environment';
import { expect, test } from './support/fixtures';
import { PHONE_VIEWPORT, type Phone } from './support/phone';
import { createTourData, ROUTE_TOURS } from './support/routeTours';
import { loadTranslations, type Translate } from './support/translations';

const ARABIC_LETTER = /[\u0621-\u064a]/;

/** Route names exist only as types, so they are read from the source text. */
function readRouteNames(): string[] {
  const source = readFileSync(
    path.join(ROOT_DIRECTORY, 'src/routes.ts'),
    'utf8',
  );
  return source.match(/(?<=^ {2})[A-Z]\w*(?=:)/gm) ?? [];
}

async function switchToArabic(phone: Phone): Promise<Translate> {
  await phone.launch();
  await phone.getControl('Language').click();
  await phone.getControl('العربية', 'radio').click();
  await expect(phone.page.locator('html')).toHaveAttribute('dir', 'rtl');
  return loadTranslations('src/i18n/locales', 'ar');
}

async function expectRightToLeftLayout(phone: Phone, t: Translate) {
  const directions = await phone
    .getText(ARABIC_LETTER)
    .evaluateAll(texts => texts.map(text => getComputedStyle(text).direction));
  expect(new Set(directions)).toEqual(new Set(['rtl']));

  const leadingControls = phone
    .getControl(new RegExp(`^${t('components:back')}$`))
    .or(phone.getControl(t('shell:tabs.Discover'), 'tab'));
  for (const control of await leadingControls.all()) {
    const box = await control.boundingBox();
    expect(box?.x).toBeGreaterThan(PHONE_VIEWPORT.width / 2);
  }
}

test('the tours cover every route', () => {
  const touredNames = Object.values(ROUTE_TOURS).flatMap(tour =>
    Object.keys(tour.actionsByRoute),
  );

  expect(['Tabs', ...touredNames].sort()).toEqual(readRouteNames().sort());
});

for (const [area, tour] of Object.entries(ROUTE_TOURS)) {
  test(`in Arabic, every ${area} screen is right-to-left and passes axe`, async ({
    page,
    phone,
  }) => {
    const data = await createTourData();
    const t = await switchToArabic(phone);
    if (tour.getAccount) {
      await phone.launchAs(await tour.getAccount(data));
    }

    for (const [routeName, actions] of Object.entries(tour.actionsByRoute)) {
      await test.step(routeName, async () => {
        for (const runAction of actions) {
          await runAction(phone, t, data);
        }
        // React Navigation sets the title to the name of the focused route.
        await expect(page).toHaveTitle(routeName);
        await expect(
          phone.getControl(t('components:loading'), 'progressbar'),
        ).toHaveCount(0);

        await expectRightToLeftLayout(phone, t);
        expect.soft(await findAccessibilityFaults(page), routeName).toEqual([]);
      });
    }
  });
}
