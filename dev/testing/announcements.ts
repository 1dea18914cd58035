import { AccessibilityInfo } from 'react-native';

const announce = jest.mocked(
  AccessibilityInfo.announceForAccessibilityWithOptions,
);

/** Return the messages that this test has queued for screen readers, oldest first. */
export function getAnnouncements(): string[] {
  return announce.mock.calls
    .filter(([, options]) => options.queue)
    .map(([message]) => message);
}

beforeEach(() => announce.mockClear());
