import type { NavigationState } from '@react-navigation/native';
import type { PropsWithChildren } from 'react';
import { useAuth } from '../auth/useAuth';
import { BadgeCelebration } from '../screens/me/badges/BadgeCelebration';

/** Forms, scanners, and codes that others scan. */
const UNINTERRUPTIBLE_ROUTE_NAME =
  /(Form|Edit|Scanner)$|^(Checkin|CheckinCode|CheckinTags|DeleteAccount)$/;

/** Displays a new badge over the focused screen. Navigating away ends its celebration. */
export function CelebrationLayout({
  state,
  children,
}: PropsWithChildren<{ state: NavigationState }>) {
  const { status } = useAuth();
  const { key, name } = state.routes[state.index];

  return (
    <>
      {children}
      {status === 'signedIn' && !UNINTERRUPTIBLE_ROUTE_NAME.test(name) && (
        <BadgeCelebration key={key} />
      )}
    </>
  );
}
