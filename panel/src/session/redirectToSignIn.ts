import type { DataRouter } from 'react-router';

export const SIGN_IN_PATH = '/sign-in';

export interface SignInLocationState {
  returnPath: string;
}

/** Navigates through the router, so that a form with unsaved changes can still ask first. */
export function redirectToSignIn(router: DataRouter): void {
  const { pathname, search } = router.state.location;
  const path = pathname.replace(import.meta.env.BASE_URL, '/');
  if (path !== SIGN_IN_PATH) {
    const state: SignInLocationState = { returnPath: path + search };
    router.navigate(SIGN_IN_PATH, { state, replace: true });
  }
}
