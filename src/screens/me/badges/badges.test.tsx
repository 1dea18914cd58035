import { focusManager } from '@tanstack/react-query';
import { act, screen } from '@testing-library/react-native';
import { createServer } from '../../../../dev/testing/createServer';
import { pressButton } from '../../../../dev/testing/interactions';
import { renderScreen } from '../../../../dev/testing/renderApp';
import {
  addImpactRoutes,
  createBadge,
  createEarnedBadge,
} from '../../../../dev/testing/routes/impact';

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

test('the Me tab names a locked badge', async () => {
  await renderWithBadges('Tabs', { screen: 'Me' }, [createBadge('devoted')]);

  expect(await screen.findByText('Devoted')).toBeOnTheScreen();
});

test('the Me tab offers a retry when only the badges fail to load', async () => {
  const server = createServer();
  addImpactRoutes(server, {});
  server.respondWithError('GET', '/badges', 500, 'internal_error');

  await renderScreen('Tabs', { screen: 'Me' }, { server });

  expect(
    await screen.findByRole('button', { name: 'Retry' }),
  ).toBeOnTheScreen();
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

  const findCelebration = () =>
    screen.findByRole('button', { name: /You earned a badge/ });

  test('opens the badge when pressed', async () => {
    const { server } = await renderTab('Me');

    await pressButton(/You earned a badge/);

    expect(screen.getByText('Share this badge')).toBeOnTheScreen();
    expect(server.getRequests('POST', CELEBRATION_URL)).toHaveLength(1);
  });

  test('displays the next badge after a dismissal', async () => {
    await renderTab('Me', ['first_step', 'lifeline'].map(createNewBadge));

    await pressButton('Dismiss');

    expect(await findCelebration()).toHaveTextContent(/Lifeline/);
  });

  test('postpones the next badge while another screen is open', async () => {
    const { server } = await renderTab(
      'Me',
      ['first_step', 'lifeline'].map(createNewBadge),
    );

    await pressButton(/You earned a badge/);

    expect(server.getRequests('POST', CELEBRATION_URL)).toHaveLength(1);
  });

  test('is postponed while the app is in the background', async () => {
    await renderTab('Me', ['first_step', 'lifeline'].map(createNewBadge));
    await findCelebration();
    await act(async () => focusManager.setFocused(false));

    await pressButton('Dismiss');

    expect(screen.queryByText('You earned a badge!')).not.toBeOnTheScreen();
  });
});
