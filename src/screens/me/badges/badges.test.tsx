import { focusManager } from '@tanstack/react-query';
import { act, screen, userEvent } from '@testing-library/react-native';
import { setTimeout } from 'node:timers/promises';
import { createServer } from '../../../../dev/testing/createServer';
import { pressButton } from '../../../../dev/testing/interactions';
import { renderScreen } from '../../../../dev/testing/renderApp';
import {
  addImpactRoutes,
  createBadge,
  createEarnedBadge,
} from '../../../../dev/testing/routes/impact';
import { CELEBRATION_DELAY_MS } from './useBadgeCelebration';

function renderWithBadges(routeName, params, badges) {
  const server = createServer();
  addImpactRoutes(server, { badges });
  return renderScreen(routeName, params, { server });
}

test('a locked badge displays its rule and progress', async () => {
  await renderWithBadges('BadgeList', undefined, [
    createBadge('devoted', { progress: 38, target: 50 }),
  ]);

  await pressButton('Devoted, locked: 38 of 50 h');

  expect(
    await screen.findByText('Give 50 hours of your time.'),
  ).toBeOnTheScreen();
  expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 76 });
});

test('a badge with an unknown code is omitted', async () => {
  await renderWithBadges('BadgeList', undefined, [
    createEarnedBadge('first_step'),
    createBadge('future_code'),
  ]);

  expect(await screen.findByText('1 of 1')).toBeOnTheScreen();
});

test('a badge opened by its id can be shared', async () => {
  const badge = createEarnedBadge('lifeline');
  const { services } = await renderWithBadges(
    'BadgeDetail',
    { codeOrId: badge.id },
    [badge],
  );

  await pressButton('Share this badge');

  const [content] = services.sharing.store.getState().sharedContents;
  expect(content.message).toContain('“Lifeline”');
});

test('the id of a revoked badge is not found', async () => {
  await renderWithBadges('BadgeDetail', { codeOrId: 'revoked-id' }, [
    createBadge('lifeline'),
  ]);

  expect(await screen.findByText('This is no longer here')).toBeOnTheScreen();
});

describe('celebration', () => {
  const CELEBRATION_URL = '/badges/{code}/celebration';
  const createNewBadge = code => createEarnedBadge(code, { isNew: true });
  const renderTab = (name, badges = [createNewBadge('first_step')]) =>
    renderWithBadges('Tabs', { screen: name }, badges);

  /** The first interval delivers the responses, and the second starts the celebration. */
  async function waitPastDelay() {
    await act(() => setTimeout(CELEBRATION_DELAY_MS + 100));
    await act(() => setTimeout(CELEBRATION_DELAY_MS + 100));
  }

  test('opens the badge when pressed', async () => {
    const { server } = await renderTab('Me');

    await pressButton(/You earned a badge/);

    expect(screen.getByText('Share this badge')).toBeOnTheScreen();
    expect(screen.queryByText('You earned a badge!')).not.toBeOnTheScreen();
    expect(server.getRequests('POST', CELEBRATION_URL)).toHaveLength(1);
  });

  test('displays several badges in turn', async () => {
    const { runtime } = await renderTab(
      'Me',
      ['first_step', 'lifeline'].map(createNewBadge),
    );

    await pressButton(runtime.i18n.t('me:badges.dismiss'));

    expect(
      await screen.findByRole('button', { name: /You earned a badge/ }),
    ).toHaveTextContent(/Lifeline/);
  });

  test('does not cover the controls of another tab', async () => {
    const { server } = await renderTab('Discover');

    await waitPastDelay();

    expect(server.getRequests('POST', CELEBRATION_URL)).toEqual([]);
  });

  test('is postponed while the app is in the background', async () => {
    const { server } = await renderTab('Discover');
    await act(async () => focusManager.setFocused(false));

    await userEvent.press(screen.getByRole('tab', { name: 'Me' }));
    await waitPastDelay();

    expect(server.getRequests('POST', CELEBRATION_URL)).toEqual([]);
  });
});
