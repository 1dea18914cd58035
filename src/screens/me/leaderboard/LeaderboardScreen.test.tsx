import { screen, userEvent } from '@testing-library/react-native';
import { createServer } from '../../../../dev/testing/createServer';
import {
  pressButton,
  selectOption,
} from '../../../../dev/testing/interactions';
import { renderScreen } from '../../../../dev/testing/renderApp';
import { createUser } from '../../../../dev/testing/routes/accounts';
import {
  addCommunityRoutes,
  createCommunity,
} from '../../../../dev/testing/routes/communities';

const community = createCommunity();
const LEADERBOARD_URLS = {
  city: '/leaderboards/city',
  communities: '/leaderboards/communities',
  members: `/leaderboards/communities/${community.id}`,
};

/** The first entry of each leaderboard is named after its scope and period. */
function renderLeaderboard(userOverrides) {
  const server = createServer(createUser(userOverrides));
  addCommunityRoutes(server, [community]);
  for (const [scope, url] of Object.entries(LEADERBOARD_URLS)) {
    server.on('GET', url, ({ query }) => ({
      entries: [
        {
          rank: 1,
          name: `${scope} ${query.get('period')}`,
          points: 900,
          isOwn: false,
        },
      ],
      ownEntry: { rank: 1204, name: 'Deniz Y.', points: 30, isOwn: true },
      pointsToNextRank: 5,
    }));
  }
  return renderScreen('Leaderboard', {}, { server });
}

test.each([
  ['city month', []],
  ['members month', [community.id]],
])(
  '"%s" is the default with communityIds=%j',
  async (expectedName, communityIds) => {
    await renderLeaderboard({ communityIds });

    expect(await screen.findByText(expectedName)).toBeOnTheScreen();
  },
);

test('scope and period select the leaderboard', async () => {
  await renderLeaderboard();

  await userEvent.press(await screen.findByText('Communities'));
  await pressButton('This month');
  await selectOption('All time');

  expect(await screen.findByText('communities all_time')).toBeOnTheScreen();
});

test('the own rank is displayed when it is not among the entries', async () => {
  await renderLeaderboard();

  expect(
    await screen.findByLabelText(
      'Rank 1,204: You, 30 points. 5 points to move up',
    ),
  ).toBeOnTheScreen();
});

test('a user who opted out is told that they are hidden', async () => {
  await renderLeaderboard({ showOnLeaderboards: false });

  expect(await screen.findByText('Hidden from others')).toBeOnTheScreen();
});

test('screen readers get the podium in rank order', async () => {
  const server = createServer();
  server.on('GET', LEADERBOARD_URLS.city, () => ({
    entries: ['Ada', 'Ben', 'Can'].map((name, index) => ({
      rank: index + 1,
      name,
      points: 30 - index,
      isOwn: false,
    })),
  }));

  await renderScreen('Leaderboard', {}, { server });

  expect(
    await screen.findByLabelText(/^Rank 1: Ada.*Rank 2: Ben.*Rank 3: Can/),
  ).toBeOnTheScreen();
});
