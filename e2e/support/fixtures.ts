import { test as baseTest, expect, type Page } from '@playwright/test';
import path from 'node:path';
import { findAccessibilityFaults } from './accessibility';
import { SCREENSHOT_DIRECTORY } from './environment';
import { saveFaults } from './faultReport';
import { setFontScale } from './fontScale';
import { Phone, PHONE_VIEWPORT } from './phone';
import { findTextFaults } from './textFaults';
import { loadTranslations, type Translate } from './translations';

const TRANSITION_DURATION_MS = 500;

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
  /** Save the page as `screenshots/<project>/<name>.png`, and its faults for the report. */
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
    await provide(async (name, options) => {
      await page.evaluate(() => document.fonts.ready);
      await page.waitForTimeout(TRANSITION_DURATION_MS);
      const screenshotPath = path.join(
        SCREENSHOT_DIRECTORY,
        project.name,
        `${name}.png`,
      );
      await page.screenshot({ ...options, path: screenshotPath });
      saveFaults(screenshotPath, [
        ...(await findTextFaults(page)),
        ...(shouldRunAxe ? await findAccessibilityFaults(page) : []),
      ]);
    });
  },
});

export { expect };
