import { screen } from '@testing-library/react-native';
import { createServer } from '../../../../dev/testing/createServer';
import {
  pressButton,
  selectOption,
} from '../../../../dev/testing/interactions';
import { renderScreen } from '../../../../dev/testing/renderApp';
import {
  addImpactRoutes,
  createRecap,
} from '../../../../dev/testing/routes/impact';
import { convertPeriod } from './periods';

function renderRecaps(recaps) {
  const server = createServer();
  addImpactRoutes(server, { recaps });
  return renderScreen('Recap', {}, { server });
}

test('only the current page is accessible', async () => {
  await renderRecaps([createRecap()]);

  await pressButton('Next page');

  expect(
    screen.getByLabelText('Tuesday 1 December: 3 good deeds, 11 hours'),
  ).toBeOnTheScreen();
  expect(screen.queryByText('Drop by drop, it added up')).not.toBeOnTheScreen();
});

test('an increase over the previous period is displayed', async () => {
  await renderRecaps([createRecap({ points: 180, previousPoints: 60 })]);

  expect(
    await screen.findByText('Up 120 points on the month before'),
  ).toBeOnTheScreen();
});

test('pages without content are omitted', async () => {
  await renderRecaps([
    createRecap({ hours: 0, categories: [], badgeCodes: [] }),
  ]);

  expect(await screen.findByLabelText('Page 1 of 3')).toBeOnTheScreen();
});

test('sharing describes the selected period', async () => {
  const { services } = await renderRecaps([
    createRecap(),
    createRecap({ period: '2026-10', activityCount: 1, hours: 0 }),
  ]);

  await pressButton('December 2026');
  await selectOption(/October 2026/);
  await pressButton('Share this recap');

  const [content] = services.sharing.store.getState().sharedContents;
  expect(content.message).toContain('My October 2026 on Damla: 1 good deed.');
});

test('a user without activity gets the empty state', async () => {
  await renderRecaps([]);

  expect(await screen.findByText('Your story starts here')).toBeOnTheScreen();
});

test.each([
  ['2026-10', 'year', '2026'],
  ['2026', 'month', '2026-12'],
])('%s as a %s is %s', (period, kind, expectedPeriod) => {
  const summaries = ['2027', '2027-01', '2026', '2026-12', '2026-10'].map(
    value => ({ period: value }),
  );

  expect(convertPeriod(summaries, period, kind)).toBe(expectedPeriod);
});

test.each([
  [
    'an activity type',
    { activityCounts: [{ type: 'not_yet_released', activityCount: 1 }] },
  ],
  ['a category', { categories: [{ category: 'not_yet_released', hours: 11 }] }],
])(
  '%s from a newer server is labelled Other',
  async (_description, overrides) => {
    await renderRecaps([createRecap(overrides)]);

    expect(
      await screen.findByText('Other', { includeHiddenElements: true }),
    ).toBeOnTheScreen();
  },
);
