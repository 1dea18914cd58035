import {
  fireEventAsync,
  screen,
  userEvent,
} from '@testing-library/react-native';
import { pressButton } from '../../../dev/testing/interactions';
import { renderScreen } from '../../../dev/testing/renderApp';

const renderSignIn = () =>
  renderScreen('SignIn', undefined, { isSignedIn: false });

async function submitEmail(email) {
  await userEvent.paste(await screen.findByLabelText('E-mail address'), email);
  await pressButton('Send code');
}

test('requests a mail for the trimmed address and opens the code screen', async () => {
  const { server } = await renderSignIn();

  await submitEmail(' deniz@example.org ');

  expect(await screen.findByLabelText('Sign-in code')).toBeOnTheScreen();
  expect(server.getRequests('POST', '/auth/email')).toMatchObject([
    { body: { email: 'deniz@example.org', locale: 'en' } },
  ]);
});

test.each(['', 'deniz', 'deniz@example'])(
  'rejects the address "%s" without a request',
  async email => {
    const { server } = await renderSignIn();

    await submitEmail(email);

    expect(await screen.findByRole('alert')).toHaveTextContent(
      /Enter a full address/,
    );
    expect(server.getRequests('POST', '/auth/email')).toEqual([]);
  },
);

test('displays a server rejection of the address beside the field', async () => {
  const { server } = await renderSignIn();
  server.respondWithError('POST', '/auth/email', 422, 'validation_failed', {
    email: 'invalid',
  });

  await submitEmail('deniz@example.invalid');

  expect(await screen.findByRole('alert')).toHaveTextContent(
    /Enter a full address/,
  );
});

test('keeps the address after a timeout', async () => {
  const { server } = await renderSignIn();
  server.respondWithTimeout('POST', '/auth/email');

  await submitEmail('deniz@example.org');

  expect(await screen.findByRole('alert')).toHaveTextContent(/taking too long/);
  expect(screen.getByDisplayValue('deniz@example.org')).toBeOnTheScreen();
});

test('allows entering an earlier code once the mail limit is reached', async () => {
  const { server } = await renderSignIn();
  server.respondWithError(
    'POST',
    '/auth/email',
    429,
    'sign_in_mail_limit_reached',
  );
  await submitEmail('deniz@example.org');

  await pressButton('I already have a code');

  expect(await screen.findByLabelText('Sign-in code')).toBeOnTheScreen();
});

test('the keyboard’s Send key requests no second mail while the first is pending', async () => {
  const { server } = await renderSignIn();
  server.on('POST', '/auth/email', () => new Promise(() => {}));
  await submitEmail('deniz@example.org');
  await screen.findByRole('button', { name: 'Send code', busy: true });

  await fireEventAsync(
    screen.getByLabelText('E-mail address'),
    'submitEditing',
  );

  expect(server.getRequests('POST', '/auth/email')).toHaveLength(1);
});
