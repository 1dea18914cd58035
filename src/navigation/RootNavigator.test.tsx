import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { createFakeServices } from '../../dev/fakes';
import { createServer } from '../../dev/testing/createServer';
import { renderApp } from '../../dev/testing/renderApp';
import {
  createNewUser,
  SESSION_TOKEN,
} from '../../dev/testing/routes/accounts';
import { getRestartOptions } from '../../dev/testing/testRuntime';

const LISTING_ID = '00000000-0000-4000-8000-0000000000a1';
const OTHER_LISTING_ID = '00000000-0000-4000-8000-0000000000a2';
const SHARE_LINK = `https://damla.example/share/listing/${LISTING_ID}`;
const SIGN_IN_LINK = 'damla://sign-in#token=mail-token';

function openLink({ services }, url) {
  return act(async () => services.links.receiveUrl(url));
}

function pressBack() {
  return userEvent.press(screen.getByRole('button', { name: 'Back' }));
}

async function expectListingOpen({ server }, id = LISTING_ID) {
  await waitFor(() =>
    expect(server.getRequests('GET', `/listings/${id}`)).not.toEqual([]),
  );
  expect(await screen.findByRole('button', { name: 'Back' })).toBeOnTheScreen();
  expect(screen.queryByRole('tab', { name: 'Discover' })).toBeNull();
}

describe('the first screen', () => {
  test('is the welcome page when signed out', async () => {
    await renderApp({ isSignedIn: false });

    expect(
      await screen.findByRole('button', { name: 'Continue with e-mail' }),
    ).toBeOnTheScreen();
  });

  test('is Discover, the first of five tabs, when signed in', async () => {
    await renderApp();

    expect(await screen.findByRole('tab', { name: 'Discover' })).toBeSelected();
    expect(screen.getAllByRole('tab')).toHaveLength(5);
  });

  test('is the welcome page when the server rejects the stored session', async () => {
    const server = createServer();
    server.respondWithError('GET', '/me', 401, 'unauthenticated');

    await renderApp({ server });

    expect(
      await screen.findByRole('button', { name: 'Continue with e-mail' }),
    ).toBeOnTheScreen();
  });
});

describe('a share link', () => {
  test('that launches the app opens its item', async () => {
    const services = createFakeServices();
    services.links.store.setState({ initialUrl: SHARE_LINK });

    await expectListingOpen(await renderApp({ services }));
  });

  test('goes back to the tab that was selected', async () => {
    const context = await renderApp();
    await userEvent.press(screen.getByRole('tab', { name: 'Give' }));
    await openLink(context, SHARE_LINK);

    await pressBack();

    expect(screen.getByRole('tab', { name: 'Give' })).toBeSelected();
  });

  test('goes back to the item that was open', async () => {
    const context = await renderApp();
    await openLink(context, SHARE_LINK);
    await openLink(context, `damla://share/listing/${OTHER_LISTING_ID}`);
    await expectListingOpen(context, OTHER_LISTING_ID);

    await pressBack();

    await expectListingOpen(context);
  });

  test('that is opened twice adds one screen', async () => {
    const context = await renderApp();
    await openLink(context, SHARE_LINK);
    await openLink(context, SHARE_LINK);

    await pressBack();

    expect(screen.getByRole('tab', { name: 'Discover' })).toBeSelected();
  });

  test('is recorded for Shared with You', async () => {
    const server = createServer();
    server.respondWithTimeout('GET', '/listings/{listing_id}');
    const context = await renderApp({ server });

    await openLink(context, SHARE_LINK);

    expect(context.runtime.sharedItems.store.getState().items).toEqual([
      { type: 'listing', id: LISTING_ID },
    ]);
  });

  test('that arrives before sign-in opens after it, across a restart', async () => {
    const firstLaunch = await renderApp({ isSignedIn: false });
    await openLink(firstLaunch, SHARE_LINK);
    const context = await renderApp(getRestartOptions(firstLaunch));

    await act(() => context.runtime.auth.signIn(SESSION_TOKEN));

    await expectListingOpen(context);
  });

  test('waits until onboarding is finished', async () => {
    const context = await renderApp({ server: createServer(createNewUser()) });
    await openLink(context, SHARE_LINK);
    expect(context.server.getRequests('GET', '/listings/{listing_id}')).toEqual(
      [],
    );

    await act(async () => context.runtime.auth.finishOnboarding());

    await expectListingOpen(context);
  });
});

describe('a sign-in link', () => {
  test('that launches the app signs in once', async () => {
    const services = createFakeServices();
    services.links.store.setState({ initialUrl: SIGN_IN_LINK });

    const { server } = await renderApp({ services, isSignedIn: false });

    expect(await screen.findByRole('tab', { name: 'Discover' })).toBeSelected();
    expect(server.getRequests('POST', '/auth/verify')).toMatchObject([
      { body: { token: 'mail-token' } },
    ]);
  });

  test('is not followed while signed in', async () => {
    const context = await renderApp();

    await openLink(context, SIGN_IN_LINK);

    expect(await screen.findByText(/already signed in/)).toBeOnTheScreen();
    expect(context.server.getRequests('POST', '/auth/verify')).toEqual([]);
  });
});

test('reduced motion turns the stack animation off', async () => {
  // Reanimated logs every override of the system's setting in development.
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  const { runtime } = await renderApp();
  expect(
    screen.UNSAFE_queryAllByProps({ stackAnimation: 'none' }),
  ).toHaveLength(0);

  await act(() => runtime.preferences.setMotionReduced(true));

  expect(
    screen.UNSAFE_queryAllByProps({ stackAnimation: 'none' }),
  ).not.toHaveLength(0);
});
