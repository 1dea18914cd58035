import {
  registerWidgetTaskHandler,
  requestWidgetUpdate,
} from 'react-native-android-widget';
import { buildWidgetTree } from 'react-native-android-widget/src/api/build-widget-tree';
import { NativeSystemSurfaces } from '../specs/NativeSystemSurfaces';
import { registerWidgetTask } from './androidWidgets';
import { createWidgets } from './widgets.android';

jest.mock('../specs/NativeSystemSurfaces', () => ({
  NativeSystemSurfaces: { publishSnapshot: jest.fn() },
}));
jest.mock('../keyValueStorage', () => ({
  platformStorage: require('../../../dev/fakes/storage').createFakeStorage(),
}));
jest.mock('react-native-android-widget', () => ({
  ...jest.requireActual('react-native-android-widget'),
  registerWidgetTaskHandler: jest.fn(),
  requestWidgetUpdate: jest.fn(),
}));

const card = {
  caption: 'Caption',
  title: 'Title',
  detail: 'Detail',
  url: 'damla://open/shortcut/events',
};

function publishSnapshot(overrides) {
  return createWidgets().publishSnapshot({
    language: 'en',
    direction: 'ltr',
    eventCards: [card],
    bloodCards: [card],
    ...overrides,
  });
}

/** Return the tree that the library would send to Android for the event widget. */
async function drawEventWidget(overrides) {
  await publishSnapshot(overrides);
  const [[{ renderWidget }]] = requestWidgetUpdate.mock.calls;
  return buildWidgetTree(renderWidget().light);
}

function getTexts({ props, children }) {
  return props.text ? [props.text] : children.flatMap(getTexts);
}

beforeEach(() => jest.clearAllMocks());

test('Wear OS receives the snapshot', async () => {
  await publishSnapshot();

  const [json] = NativeSystemSurfaces.publishSnapshot.mock.lastCall;
  expect(JSON.parse(json).eventCards).toEqual([card]);
});

test('pressing a widget opens the link of its card', async () => {
  const { props } = await drawEventWidget();

  expect(props).toMatchObject({
    clickAction: 'OPEN_URI',
    clickActionData: { uri: card.url },
  });
});

test.each([
  [72, 'in 3 days'],
  [1, '18:00'],
])('%d hours before an event the headline is "%s"', async (hours, expected) => {
  const countdownTo = Date.now() + hours * 3_600_000;

  const tree = await drawEventWidget({
    eventCards: [{ ...card, headline: '18:00', countdownTo }],
  });

  expect(getTexts(tree)).toEqual(['Caption', expected, 'Title', 'Detail']);
});

test('a right-to-left snapshot aligns its text to the right', async () => {
  const { children } = await drawEventWidget({ direction: 'rtl' });

  expect(children.at(-1).props.textAlign).toBe('right');
});

test('a redraw by the system skips the expired cards of the stored snapshot', async () => {
  const expiredCard = { ...card, title: 'Expired', expiresAt: Date.now() - 1 };
  registerWidgetTask(() =>
    publishSnapshot({ bloodCards: [expiredCard, card] }),
  );
  const [handleTask] = registerWidgetTaskHandler.mock.lastCall;
  const renderWidget = jest.fn();

  await handleTask({ widgetInfo: { widgetName: 'BloodWidget' }, renderWidget });

  const [{ dark }] = renderWidget.mock.lastCall;
  expect(getTexts(buildWidgetTree(dark))).toContain('Title');
});
