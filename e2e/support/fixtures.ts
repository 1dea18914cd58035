import { test as baseTest, expect, type Page } from '@playwright/test';
import path from 'node:path';
import { findAccessibilityFaults } from './accessibility';
import { SCREENSHOT_DIRECTORY } from './environment';
import { saveFaults } from './faultReport';
import { setFontScale } from './fontScale';
import { PageActivity } from './pageActivity';
import { Phone, PHONE_VIEWPORT } from './phone';
import { forEachScrolledView } from './scrolling';
import { findTextFaults } from './textFaults';
import { loadTranslations, type Translate } from './translations';

export interface ProjectOptions {
  fontScale: number;
  /** Whether `saveScreenshot` also runs axe. */
  shouldRunAxe: boolean;
}

interface Fixtures {
  phone: Phone;
  /** Another installation, for a second user. */
  secondPhone: Phone;
  /** The app's texts in the project's language. */
  t: Translate;
  /**
   * Save the page as `screenshots/<project>/<name>.png`, what scrolling reveals
   * as `<name>.2.png` and so on, and its faults for the report.
   */
  saveScreenshot: (
    name: string,
    options?: { fullPage?: boolean },
  ) => Promise<void>;
}

/** Call `provide` with a phone on `page`, and fail on an uncaught exception in the app. */
async function providePhone(
  page: Page,
  provide: (phone: Phone) => Promise<void>,
): Promise<void> {
  const uncaughtErrors: Error[] = [];
  page.on('pageerror', error => uncaughtErrors.push(error));
  await provide(new Phone(page));
  expect(uncaughtErrors).toEqual([]);
}

export const test = baseTest.extend<ProjectOptions & Fixtures>({
  fontScale: [1, { option: true }],
  shouldRunAxe: [false, { option: true }],

  async page({ page, fontScale }, provide) {
    if (fontScale !== 1) {
      await setFontScale(page, fontScale);
    }
    await provide(page);
  },

  /** Fails a test in which the website or the panel violates its content security policy. */
  async context({ context }, provide) {
    const violations: string[] = [];
    context.on('console', message => {
      if (message.text().includes('Content Security Policy')) {
        violations.push(message.text());
      }
    });
    await provide(context);
    expect(violations).toEqual([]);
  },

  phone: ({ page }, provide) => providePhone(page, provide),

  async secondPhone({ browser }, provide) {
    const context = await browser.newContext({ viewport: PHONE_VIEWPORT });
    await providePhone(await context.newPage(), provide);
    await context.close();
  },

  async t({ locale }, provide) {
    await provide(await loadTranslations('src/i18n/locales', locale ?? 'en'));
  },

  async saveScreenshot({ page, shouldRunAxe }, provide, { project }) {
    const activity = new PageActivity(page);
    await provide(async (name, options) => {
      const basePath = path.join(SCREENSHOT_DIRECTORY, project.name, name);
      await activity.waitUntilIdle();
      await page.screenshot({ ...options, path: `${basePath}.png` });
      saveFaults(`${basePath}.png`, [
        ...(await findTextFaults(page)),
        ...(shouldRunAxe ? await findAccessibilityFaults(page) : []),
      ]);
      await forEachScrolledView(page, async viewNumber => {
        await activity.waitUntilIdle();
        await page.screenshot({ path: `${basePath}.${viewNumber}.png` });
      });
    });
  },
});

export { expect };
