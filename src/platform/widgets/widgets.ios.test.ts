import {
  updateApplicationContext,
  watchEvents,
} from 'react-native-watch-connectivity';
import { NativeSystemSurfaces } from '../specs/NativeSystemSurfaces';
import { createWidgets } from './widgets.ios';

jest.mock('../specs/NativeSystemSurfaces', () => ({
  NativeSystemSurfaces: { publishSnapshot: jest.fn() },
}));
jest.mock('react-native-watch-connectivity', () => ({
  updateApplicationContext: jest.fn(),
  watchEvents: { addListener: jest.fn() },
}));

const snapshot = { language: 'en', eventCards: [], bloodCards: [] };
const json = JSON.stringify(snapshot);

beforeEach(() => jest.clearAllMocks());

test('WidgetKit and the watch receive the same JSON', async () => {
  await createWidgets().publishSnapshot(snapshot);

  expect(NativeSystemSurfaces.publishSnapshot).toHaveBeenCalledWith(json);
  expect(updateApplicationContext).toHaveBeenCalledWith({ snapshot: json });
});

test('a newly installed watch app receives the latest snapshot', async () => {
  await createWidgets().publishSnapshot(snapshot);
  updateApplicationContext.mockClear();

  Object.fromEntries(watchEvents.addListener.mock.calls).installed(true);

  expect(updateApplicationContext).toHaveBeenCalledWith({ snapshot: json });
});
