import { API_URL } from '../support/environment';
import { test } from '../support/fixtures';
import { visitWebsitePages } from '../support/website';

test('public pages', async ({ page, saveScreenshot }) => {
  await visitWebsitePages(page, name =>
    saveScreenshot(`website-${name}`, { fullPage: true }),
  );
});

test('the home page on a desktop', async ({ page, saveScreenshot }) => {
  await page.setViewportSize({ width: 1280, height: 800 });
  await page.goto(API_URL);
  await saveScreenshot('website-home-desktop', { fullPage: true });
});
