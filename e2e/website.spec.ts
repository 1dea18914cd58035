import { findAccessibilityFaults } from './support/accessibility';
import { API_URL } from './support/environment';
import { expect, test } from './support/fixtures';
import { visitWebsitePages } from './support/website';

const SIGN_IN_URL = `${API_URL}/sign-in`;

test('the sign-in button keeps the token after a change of language', async ({
  page,
}) => {
  await page.goto(`${SIGN_IN_URL}#token=abc`);

  await page.getByRole('link', { name: 'Türkçe' }).click();

  await expect(
    page.getByRole('link', { name: 'Damla’yı aç ve giriş yap' }),
  ).toHaveAttribute('href', /\/sign-in#token=abc$/);
});

test('a sign-in link without a token is reported as incomplete', async ({
  page,
}) => {
  await page.goto(SIGN_IN_URL);

  await expect(page.getByRole('heading')).toHaveText('This link is incomplete');
});

for (const [locale, direction, colorScheme] of [
  ['en', 'ltr', 'light'],
  ['ar', 'rtl', 'dark'],
] as const) {
  test.describe(`${locale}, ${colorScheme}`, () => {
    test.use({ locale, colorScheme });

    test(`every page is ${direction} and passes axe`, async ({ page }) => {
      await visitWebsitePages(page, async name => {
        await expect(page.getByRole('main'), name).toHaveCSS(
          'direction',
          direction,
        );
        expect.soft(await findAccessibilityFaults(page), name).toEqual([]);
      });
    });
  });
}
