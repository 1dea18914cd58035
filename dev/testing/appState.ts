import { focusManager } from '@tanstack/react-query';

/** Move the app to the background, and then to the foreground. */
export function returnToForeground(): void {
  focusManager.setFocused(false);
  focusManager.setFocused(true);
}
