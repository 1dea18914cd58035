import { act, screen } from '@testing-library/react-native';
import { createServer } from '../../../../dev/testing/createServer';
import { pressButton } from '../../../../dev/testing/interactions';
import { renderScreen } from '../../../../dev/testing/renderApp';
import {
  addImpactRoutes,
  createBadge,
  createEarnedBadge,
} from '../../../../dev/testing/routes/impact';
import {
  CELEBRATION_DELAY_MS,
  CELEBRATION_DURATION_MS,
} from './useBadgeCelebration';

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
  const newBadge = createEarnedBadge('first_step', { isNew: true });
  const queryCelebration = () =>
    screen.queryByRole('button', { name: /You earned a badge/ });
  const advanceTime = milliseconds =>
    act(() => jest.advanceTimersByTimeAsync(milliseconds));

  async function renderPastDelay(routeName, badges = [newBadge]) {
    const context = await renderWithBadges(routeName, {}, badges);
    // Runs the timers through which the query delivers its response.
    await advanceTime(10);
    await advanceTime(CELEBRATION_DELAY_MS);
    return context;
  }

  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  test('is displayed once, and reported to the server', async () => {
    const { server } = await renderPastDelay('PointsHistory');
    expect(queryCelebration()).toHaveTextContent(/First step/);

    await advanceTime(CELEBRATION_DURATION_MS);
    await advanceTime(CELEBRATION_DELAY_MS);

    expect(queryCelebration()).not.toBeOnTheScreen();
    expect(
      server.getRequests('POST', '/badges/{code}/celebration'),
    ).toHaveLength(1);
  });

  test('displays several badges in turn', async () => {
    await renderPastDelay('PointsHistory', [
      newBadge,
      createEarnedBadge('lifeline', { isNew: true }),
    ]);

    await advanceTime(CELEBRATION_DURATION_MS);
    await advanceTime(CELEBRATION_DELAY_MS);

    expect(queryCelebration()).toHaveTextContent(/Lifeline/);
  });

  test.each(['CommunityJoinForm', 'Checkin'])(
    'is postponed on the route %s',
    async routeName => {
      const { server } = await renderPastDelay(routeName);

      expect(queryCelebration()).not.toBeOnTheScreen();
      expect(server.getRequests('POST', '/badges/{code}/celebration')).toEqual(
        [],
      );
    },
  );
});
