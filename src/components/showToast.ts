import type { Tone } from '@damla/common/palette';
import Toast from 'react-native-toast-message';
import { announceMessage } from './announceMessage';

const VISIBILITY_MS = 3500;
const ERROR_VISIBILITY_MS = 6000;

export interface ToastContent {
  message: string;
  title?: string;
  tone?: Tone;
}

let latestTone: Tone | undefined;

/** Displays a toast in `ToastHost` and announces it to screen readers. */
export function showToast(content: ToastContent): void {
  const { title, message, tone } = content;
  latestTone = tone;
  Toast.show({
    type: 'message',
    props: content,
    visibilityTime: tone === 'danger' ? ERROR_VISIBILITY_MS : VISIBILITY_MS,
  });
  announceMessage(title ? `${title}. ${message}` : message);
}

/** A failure concerns the screen that it occurred on, whereas a confirmation can follow a navigation. */
export function hideFailureToast(): void {
  if (latestTone === 'danger' || latestTone === 'warning') {
    Toast.hide();
  }
}
