import type { Page } from '@playwright/test';

/** Set the text size of the app, through its persisted fake, and of the website, through the root font size. */
export async function setFontScale(page: Page, scale: number): Promise<void> {
  await page.addInitScript(fontScale => {
    // `about:blank` has no storage.
    if (location.protocol === 'http:') {
      localStorage.setItem('textScaling', JSON.stringify({ fontScale }));
    }
    addEventListener('DOMContentLoaded', () => {
      document.documentElement.style.fontSize = `${fontScale}em`;
    });
  }, scale);
}
