import { expect } from '@playwright/test';
import { readSignInMail } from './onboarding';
import type { Panel } from './panel';

export async function requestSignInMail({ page }: Panel, email: string) {
  await page.getByLabel('E-mail address').fill(email);
  await page.getByRole('button', { name: 'Send me a code' }).click();
  await expect(page.getByText('Check your e-mail')).toBeVisible();
  return readSignInMail(email);
}

/** Open `path`, and sign in on the form that it redirects to. */
export async function signInWithCode(
  panel: Panel,
  email: string,
  path = '',
): Promise<void> {
  await panel.open(path);
  const { code } = await requestSignInMail(panel, email);
  await panel.page.getByLabel('Digit 1').fill(code);
}
