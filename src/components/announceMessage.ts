import { AccessibilityInfo } from 'react-native';

/** Without `queue`, VoiceOver would interrupt what it is reading: a new screen's title, or another field's error. */
export function announceMessage(message: string): void {
  AccessibilityInfo.announceForAccessibilityWithOptions(message, {
    queue: true,
  });
}
