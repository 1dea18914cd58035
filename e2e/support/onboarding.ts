import { waitForMail } from './api';
import type { Phone } from './phone';
import type { Translate } from './translations';

export const MAIL_CODE_PATTERN = /(?<!\S)\d{6}(?!\S)/;

/** Read the code and the link from the newest mail to `email`. */
export async function readSignInMail(
  email: string,
): Promise<{ code: string; link: string }> {
  const { text } = await waitForMail(email);
  const [code] = text.match(MAIL_CODE_PATTERN) ?? [];
  const [link] = text.match(/http\S+#token=\S+/) ?? [];
  if (!code || !link) {
    throw new Error(
      `The mail to ${email} has no sign-in code or link: ${text}`,
    );
  }
  return { code, link };
}

/** Go from the intro screen to the code screen. */
export async function requestCode(
  phone: Phone,
  t: Translate,
  email: string,
): Promise<void> {
  await phone.getControl(t('onboarding:intro.continueWithEmail')).click();
  await phone
    .getControl(t('onboarding:signIn.emailLabel'), 'textbox')
    .fill(email);
  await phone.getControl(t('onboarding:signIn.submit')).click();
}

export async function enterCode(
  phone: Phone,
  t: Translate,
  code: string,
): Promise<void> {
  await phone.getControl(t('onboarding:code.label'), 'textbox').fill(code);
}

interface NewProfile {
  email: string;
  cityName: string;
  skills?: string[];
}

export const SIGN_UP_NAME = 'Çağrı Işık';

/** Go from the intro screen through onboarding, skipping the optional steps. */
export async function signUp(
  phone: Phone,
  t: Translate,
  { email, cityName, skills = [] }: NewProfile,
): Promise<void> {
  await requestCode(phone, t, email);
  await enterCode(phone, t, (await readSignInMail(email)).code);

  await phone
    .getControl(t('pickers:profile.nameLabel'), 'textbox')
    .fill(SIGN_UP_NAME);
  await phone.getControl(t('pickers:city.title')).click();
  await phone.getControl(t('pickers:city.search'), 'searchbox').fill(cityName);
  await phone.getControl(cityName, 'radio').first().click();
  for (const skill of skills) {
    await phone.getControl(t(`common:skills.${skill}`), 'checkbox').click();
  }
  await phone.getControl(t('onboarding:steps.continue')).click();

  for (const step of ['bloodType', 'location', 'notifications']) {
    await phone.getText(t(`onboarding:${step}.title`)).waitFor();
    await phone.getControl(t('onboarding:steps.skip')).click();
  }
}
