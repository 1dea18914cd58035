import { trigger } from 'react-native-haptic-feedback';
import type { HapticsService } from '../services';

const FEEDBACK_TYPES = {
  success: 'notificationSuccess',
  warning: 'notificationWarning',
  danger: 'notificationError',
} as const;

export const haptics: HapticsService = {
  vibrate: pattern =>
    trigger(FEEDBACK_TYPES[pattern], { enableVibrateFallback: true }),
};
