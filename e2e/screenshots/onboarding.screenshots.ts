import { signOut } from '../generated';
import {
  createEmailAddress,
  createSession,
  createVolunteer,
} from '../support/api';
import { test } from '../support/fixtures';
import { enterCode } from '../support/onboarding';

test('signing in by code', async ({ phone, t, saveScreenshot }) => {
  await phone.launch();
  await phone.getControl('Google').waitFor();
  await saveScreenshot('intro');

  await phone.getControl(t('pickers:language.title')).click();
  await saveScreenshot('intro-language');
  await phone.getControl(t('components:close')).last().click();

  await phone.getControl(t('onboarding:intro.continueWithEmail')).click();
  await saveScreenshot('sign-in');
  await phone.getControl(t('onboarding:signIn.submit')).click();
  await saveScreenshot('sign-in-invalid');

  await phone
    .getControl(t('onboarding:signIn.emailLabel'), 'textbox')
    .fill(createEmailAddress());
  await phone.getControl(t('onboarding:signIn.submit')).click();
  await enterCode(phone, t, '482');
  await saveScreenshot('sign-in-code');

  await enterCode(phone, t, '482913');
  await phone.getText(t('common:errors.sign_in_code_invalid')).waitFor();
  await saveScreenshot('sign-in-code-invalid');

  await phone.setFakeState('network', { isConnected: false });
  await enterCode(phone, t, '482');
  await saveScreenshot('sign-in-code-offline');
});

test('pending sign-in link', async ({ phone, t, saveScreenshot }) => {
  await phone.breakRequests('/auth/verify', 'pending');
  await phone.launch('/sign-in#token=pending');
  await phone.getText(t('onboarding:link.progress')).waitFor();
  await saveScreenshot('sign-in-link');
});

test('expired sign-in link', async ({ phone, t, saveScreenshot }) => {
  await phone.launch('/sign-in#token=expired');
  await phone.getText(t('onboarding:link.expiredTitle')).waitFor();
  await saveScreenshot('sign-in-link-expired');
});

test('expired session', async ({ phone, t, saveScreenshot }) => {
  const volunteer = await createVolunteer();
  await phone.launchAs(volunteer);
  await phone.page.goto('about:blank');
  await signOut({ client: volunteer.client });
  await phone.launch();
  await phone.getText(t('common:errors.unauthenticated')).waitFor();
  await phone.getControl('Google').waitFor();
  await saveScreenshot('intro-session-expired');
});

test('profile and optional steps', async ({ phone, t, saveScreenshot }) => {
  const continueButton = phone.getControl(t('onboarding:steps.continue'));
  const citySearchField = phone.getControl(
    t('pickers:city.search'),
    'searchbox',
  );
  const firstCityOption = phone.page.getByRole('radio').first();
  await phone.launchAs(await createSession(createEmailAddress()));
  await continueButton.click();
  await saveScreenshot('step-profile-invalid');

  await phone.getControl(t('pickers:city.title')).click();
  await firstCityOption.waitFor();
  await saveScreenshot('city-picker');
  await citySearchField.fill('xqzw');
  await phone.getText(t('pickers:city.emptyTitle')).waitFor();
  await saveScreenshot('city-picker-empty');
  await citySearchField.fill('ankara');
  await firstCityOption.click();

  await phone
    .getControl(t('pickers:profile.nameLabel'), 'textbox')
    .fill('Ece Demir');
  await phone.getControl(t('common:skills.teaching'), 'checkbox').click();
  await saveScreenshot('step-profile');

  await continueButton.click();
  await phone
    .getControl(t('common:bloodTypes.negative', { group: 'A' }), 'radio')
    .click();
  await saveScreenshot('step-blood-type');

  await continueButton.click();
  await phone.getText(t('onboarding:location.title')).waitFor();
  await saveScreenshot('step-location');

  await continueButton.click();
  await saveScreenshot('step-notifications');
});
