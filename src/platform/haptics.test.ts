import { trigger } from 'react-native-haptic-feedback';
import { haptics } from './haptics';

jest.mock('react-native-haptic-feedback', () => ({ trigger: jest.fn() }));

test.each([
  ['success', 'notificationSuccess'],
  ['warning', 'notificationWarning'],
  ['danger', 'notificationError'],
])('plays the %s pattern as %s', (pattern, expectedType) => {
  haptics.vibrate(pattern);

  expect(trigger).toHaveBeenLastCalledWith(expectedType, expect.anything());
});
