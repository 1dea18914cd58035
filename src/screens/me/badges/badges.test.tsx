import { act, screen } from '@testing-library/react-native';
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
  const newBadge = createEarnedBadge('first_step', { isNew: true });
  const waitPastDelay = () => act(() => setTimeout(CELEBRATION_DELAY_MS + 100));

  test('opens the badge when pressed, and is not repeated', async () => {
    const { server } = await renderWithBadges('PointsHistory', {}, [newBadge]);

    await pressButton(/You earned a badge/);
    await waitPastDelay();

    expect(screen.getByText('Share this badge')).toBeOnTheScreen();
    expect(screen.queryByText('You earned a badge!')).not.toBeOnTheScreen();
    expect(server.getRequests('POST', CELEBRATION_URL)).toHaveLength(1);
  });

  test('displays several badges in turn', async () => {
    await renderWithBadges('PointsHistory', {}, [
      newBadge,
      createEarnedBadge('lifeline', { isNew: true }),
    ]);

    await screen.findByText('First step');

    expect(await screen.findByText('Lifeline')).toBeOnTheScreen();
    expect(screen.queryByText('First step')).not.toBeOnTheScreen();
  });

  test.each(['CommunityJoinForm', 'Checkin'])(
    'is postponed on the route %s',
    async routeName => {
      const { server } = await renderWithBadges(routeName, {}, [newBadge]);

      // The first wait delivers the response, and the second would start the celebration.
      await waitPastDelay();
      await waitPastDelay();

      expect(server.getRequests('POST', CELEBRATION_URL)).toEqual([]);
    },
  );
});
