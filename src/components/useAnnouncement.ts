import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect, useEffectEvent } from 'react';
import { announceMessage } from './announceMessage';

/** Announces `message` to screen readers on mount and whenever it changes, unless its screen is covered. */
export function useAnnouncement(message: string | undefined): void {
  // Undefined outside a screen, as in a sheet.
  const navigation = useContext(NavigationContext);
  const isCovered = useEffectEvent(() => navigation?.isFocused() === false);

  useEffect(() => {
    if (message && !isCovered()) {
      announceMessage(message);
    }
  }, [message]);
}
