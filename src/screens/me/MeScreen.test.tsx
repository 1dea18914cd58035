import { screen, waitFor } from '@testing-library/react-native';
import { createServer } from '../../../dev/testing/createServer';
import { pressButton } from '../../../dev/testing/interactions';
import { renderScreen } from '../../../dev/testing/renderApp';
import { createUser } from '../../../dev/testing/routes/accounts';
import { addImpactRoutes } from '../../../dev/testing/routes/impact';

function renderMe(fixtures, server = createServer()) {
  addImpactRoutes(server, fixtures);
  return renderScreen('Tabs', { screen: 'Me' }, { server });
}

test('the header displays points, hours, and confirmed plus paid-out donations', async () => {
  const server = createServer(createUser({ points: 1240, hours: 38.5 }));
  server.on('GET', '/donations/summary', () => ({
    totals: [{ currency: 'TRY', confirmed: '400.40', paidOut: '86.00' }],
  }));

  await renderMe({}, server);

  expect(await screen.findByText('₺486')).toBeOnTheScreen();
  expect(screen.getByText('1,240')).toBeOnTheScreen();
  expect(screen.getByText('38.5')).toBeOnTheScreen();
});

test.each([
  [false, 1],
  [true, 0],
])(
  'with today active=%s, the streak card displays %i hints',
  async (isActive, expectedCount) => {
    const week = [{ date: '2027-01-08', isToday: true, isActive }];

    await renderMe({ overview: { streakDays: 5, week } });

    expect(await screen.findByText('5-day streak')).toBeOnTheScreen();
    expect(screen.queryAllByText(/Make today count/)).toHaveLength(
      expectedCount,
    );
  },
);

test.each([
  [2, '2nd'],
  [11, '11th'],
])('rank %i is displayed as %s', async (rank, expectedText) => {
  await renderMe({ overview: { standing: { rank, name: 'İzmir' } } });

  expect(await screen.findByText(`${expectedText} in İzmir`)).toBeOnTheScreen();
});

test.each([
  'Settings',
  'Certificates',
  'Leaderboard',
  'Communities',
  'My applications',
])('"%s" opens its screen', async title => {
  await renderMe();

  await pressButton(new RegExp(title));

  expect(await screen.findByRole('heading', { name: title })).toBeOnTheScreen();
});

test('the points history lists each award', async () => {
  const award = {
    id: '1',
    title: 'Moda shore clean-up',
    category: 'environment',
    localDate: '2027-01-02',
    points: 50,
    hours: 3,
  };
  await renderMe({ awards: [award] });

  await pressButton(/Points history/);

  expect(await screen.findByText('2 January 2027 · 3 hours')).toBeOnTheScreen();
  expect(screen.getByText('+50')).toBeOnTheScreen();
});

test('the links stay available when the overview fails to load', async () => {
  const server = createServer(createUser({ certificateCount: 7 }));
  server.respondWithError('GET', '/impact', 500, 'internal_error');

  await renderScreen('Tabs', { screen: 'Me' }, { server });

  expect(await screen.findByText('That didn’t load')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /7 earned/ })).toBeEnabled();
});

test('in Arabic the streak card requests a week from Saturday', async () => {
  const server = createServer();
  addImpactRoutes(server, {});

  await renderScreen('Tabs', { screen: 'Me' }, { server, language: 'ar' });

  await waitFor(() =>
    expect(
      server.getRequests('GET', '/impact').at(-1).query.get('firstWeekday'),
    ).toBe('6'),
  );
});
