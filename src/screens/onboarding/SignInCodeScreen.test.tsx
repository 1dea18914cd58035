import { fireEventAsync, screen } from '@testing-library/react-native';
import { createServer } from '../../../dev/testing/createServer';
import {
  disconnectNetwork,
  pressButton,
} from '../../../dev/testing/interactions';
import { renderScreen } from '../../../dev/testing/renderApp';
import { createNewUser } from '../../../dev/testing/routes/accounts';
import { RESEND_DELAY_SECONDS } from './components/ResendCodeButton';

const EMAIL = 'deniz@example.org';

const renderCodeScreen = (server = createServer()) =>
  renderScreen('SignInCode', { email: EMAIL }, { server, isSignedIn: false });

const findCodeField = () => screen.findByLabelText('Sign-in code');

/** `userEvent` reads the field after typing, by when a complete code has unmounted it. */
async function enterCode(text) {
  await fireEventAsync.changeText(await findCodeField(), text);
}

/** Advance the clock but not the timers, as time spent in the mail app does. */
async function skipResendDelay() {
  const getRealTime = Date.now;
  jest
    .spyOn(Date, 'now')
    .mockImplementation(() => getRealTime() + RESEND_DELAY_SECONDS * 1000);
  await screen.findByText('Send a new code', {}, { timeout: 5000 });
}

afterEach(() => jest.spyOn(Date, 'now').mockRestore());

test('repeats the address that the mail was sent to', async () => {
  await renderCodeScreen();

  expect(await screen.findByText(EMAIL)).toBeOnTheScreen();
});

test('the sixth digit signs a returning user in with one request', async () => {
  const { server } = await renderCodeScreen();
  await enterCode('12345');

  await enterCode('123456');

  expect(await screen.findByRole('tab', { name: 'Me' })).toBeOnTheScreen();
  expect(server.getRequests('POST', '/auth/verify')).toMatchObject([
    { body: { email: EMAIL, code: '123456' } },
  ]);
});

test('a new user continues to the profile step', async () => {
  await renderCodeScreen(createServer(createNewUser()));

  await enterCode('123456');

  expect(await screen.findByText('Tell us about you')).toBeOnTheScreen();
});

test.each(['123 456', '١٢٣٤٥٦', '۱۲۳۴۵۶'])(
  'submits the pasted text "%s" as ASCII digits',
  async text => {
    const { server } = await renderCodeScreen();

    await enterCode(text);

    await screen.findByRole('tab', { name: 'Me' });
    expect(server.getRequests('POST', '/auth/verify')).toMatchObject([
      { body: { code: '123456' } },
    ]);
  },
);

test('an incomplete code is not sent', async () => {
  const { server } = await renderCodeScreen();
  await enterCode('123');

  await pressButton('Sign in');

  expect(screen.getByRole('alert')).toHaveTextContent('Enter all six digits.');
  expect(server.getRequests('POST', '/auth/verify')).toEqual([]);
});

test.each([
  ['sign_in_code_invalid', 422, /code isn’t right/],
  ['sign_in_code_expired', 422, /Ask for a new one/],
  ['sign_in_code_limit_reached', 429, /Use the link/],
  ['account_suspended', 403, /suspended/],
])(
  'explains %s beside the field',
  async (errorCode, status, expectedMessage) => {
    const { server } = await renderCodeScreen();
    server.respondWithError('POST', '/auth/verify', status, errorCode);

    await enterCode('123456');

    expect(await screen.findByRole('alert')).toHaveTextContent(expectedMessage);
  },
);

test('clears a rejected code', async () => {
  const { server } = await renderCodeScreen();
  server.respondWithError('POST', '/auth/verify', 422, 'sign_in_code_invalid');

  await enterCode('123456');

  await screen.findByRole('alert');
  expect(await findCodeField()).toHaveDisplayValue('');
});

test('keeps the code after a timeout', async () => {
  const { server } = await renderCodeScreen();
  server.respondWithTimeout('POST', '/auth/verify');

  await enterCode('123456');

  await screen.findByRole('alert');
  expect(await findCodeField()).toHaveDisplayValue('123456');
});

test('disables resending during the countdown', async () => {
  await renderCodeScreen();

  expect(
    await screen.findByRole('button', { name: /Send a new code in 0:\d\d/ }),
  ).toBeDisabled();
});

test('resending requests another mail and restarts the countdown', async () => {
  const { server } = await renderCodeScreen();
  await skipResendDelay();

  await pressButton('Send a new code');

  expect(await screen.findByText(/Send a new code in/)).toBeOnTheScreen();
  expect(server.getRequests('POST', '/auth/email')).toMatchObject([
    { body: { email: EMAIL } },
  ]);
});

test('reports the mail limit when resending', async () => {
  const { server } = await renderCodeScreen();
  server.respondWithError(
    'POST',
    '/auth/email',
    429,
    'sign_in_mail_limit_reached',
  );
  await skipResendDelay();

  await pressButton('Send a new code');

  expect(
    await screen.findByText(/already sent several e-mails/),
  ).toBeOnTheScreen();
});

test('disables resending offline', async () => {
  const { services } = await renderCodeScreen();
  await skipResendDelay();

  await disconnectNetwork(services);

  expect(
    screen.getByRole('button', { name: 'Send a new code' }),
  ).toBeDisabled();
});
