import { useState } from 'react';
import { useStore } from 'zustand';
import type { UserResponse } from '../api/generated';
import { useRuntime } from '../runtimeContext';

/** Return the signed-in user. Invalidating the `me` tag refreshes it. */
export function useCurrentUser(): UserResponse {
  const sessionUser = useStore(
    useRuntime().auth.store,
    state => state.session?.user,
  );
  // A closing screen or sheet can render once more after sign-out.
  const [initialUser] = useState(sessionUser);

  const user = sessionUser ?? initialUser;
  if (!user) {
    throw new Error('useCurrentUser requires a signed-in user.');
  }
  return user;
}
