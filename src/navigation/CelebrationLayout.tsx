import type { NavigationState } from '@react-navigation/native';
import type { PropsWithChildren } from 'react';
import { useAuth } from '../auth/useAuth';
import type { RootRouteParams } from '../routes';
import { BadgeCelebration } from '../screens/me/badges/BadgeCelebration';

const FORM_OR_SCANNER_SUFFIX = /(Form|Edit|Scanner)$/;
const OTHER_UNINTERRUPTIBLE_ROUTES: string[] = [
  'BloodRequestDetail',
  'Checkin',
  'CheckinCode',
  'CheckinResult',
  'CheckinTags',
  'DeleteAccount',
] satisfies (keyof RootRouteParams)[];

function isInterruptible(routeName: string): boolean {
  return (
    !FORM_OR_SCANNER_SUFFIX.test(routeName) &&
    !OTHER_UNINTERRUPTIBLE_ROUTES.includes(routeName)
  );
}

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
      {status === 'signedIn' && isInterruptible(name) && (
        <BadgeCelebration key={key} />
      )}
    </>
  );
}
