import type { Page } from '@playwright/test';

const DEFAULT_FONT_SIZE_PX = 16;

/** Set the text size of the app, through its persisted fake, and of the website, through the browser. */
export async function setFontScale(
  page: Page,
  fontScale: number,
): Promise<void> {
  await page.addInitScript(
    state => {
      if (location.protocol === 'http:') {
        localStorage.setItem('textScaling', JSON.stringify(state));
      }
    },
    { fontScale },
  );
  const session = await page.context().newCDPSession(page);
  await session.send('Page.setFontSizes', {
    fontSizes: { standard: DEFAULT_FONT_SIZE_PX * fontScale },
  });
}
