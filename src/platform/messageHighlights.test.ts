import { Platform } from 'react-native';
import { messageHighlights } from './messageHighlights';
import { NativeSystemSurfaces } from './specs/NativeSystemSurfaces';

jest.mock('./specs/NativeSystemSurfaces', () => ({
  NativeSystemSurfaces: {
    observeHighlights: jest.fn(),
    onHighlightsChange: jest.fn(),
  },
}));

const { observeHighlights, onHighlightsChange } = NativeSystemSurfaces;

beforeEach(() => jest.resetAllMocks());
afterEach(() => jest.restoreAllMocks());

test('receives the highlights that iOS emits at once', () => {
  const urls = ['https://damla.example/share/event/1'];
  observeHighlights.mockImplementation(() =>
    onHighlightsChange.mock.lastCall[0](urls),
  );
  const listener = jest.fn();

  messageHighlights.subscribe(listener);

  expect(listener).toHaveBeenCalledWith(urls);
});

test('unsubscribing removes the native listener', () => {
  const remove = jest.fn();
  onHighlightsChange.mockReturnValue({ remove });

  messageHighlights.subscribe(jest.fn())();

  expect(remove).toHaveBeenCalled();
});

test('does not call the native module on Android', () => {
  jest.replaceProperty(Platform, 'OS', 'android');

  messageHighlights.subscribe(jest.fn());

  expect(observeHighlights).not.toHaveBeenCalled();
});
