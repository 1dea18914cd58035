import {
  getFocusedRouteNameFromRoute,
  type NavigationState,
} from '@react-navigation/native';
import type { PropsWithChildren } from 'react';
import type { RootRouteParams, TabRouteParams } from '../routes';
import { BadgeCelebration } from '../screens/me/badges/BadgeCelebration';

/** The screens that open with no control where the card appears. */
const CELEBRATION_ROUTES: string[] = [
  'ApplicationSent',
  'Me',
] satisfies (keyof (RootRouteParams & TabRouteParams))[];

/** Displays a new badge over the focused screen. Navigating away ends its celebration. */
export function CelebrationLayout({
  state,
  children,
}: PropsWithChildren<{ state: NavigationState }>) {
  const route = state.routes[state.index];
  const routeName = getFocusedRouteNameFromRoute(route) ?? route.name;

  return (
    <>
      {children}
      {CELEBRATION_ROUTES.includes(routeName) && (
        <BadgeCelebration key={routeName} />
      )}
    </>
  );
}
