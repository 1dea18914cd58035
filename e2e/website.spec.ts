import { API_URL } from './support/environment';
import { expect, test } from './support/fixtures';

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
