import { useStore } from 'zustand';
import { useRuntime } from '../runtimeContext';

export function useAuth() {
  const { store, signIn, signOut, finishOnboarding } = useRuntime().auth;
  const status = useStore(store, state => state.status);
  const isSessionExpired = useStore(store, state => state.isSessionExpired);

  return { status, isSessionExpired, signIn, signOut, finishOnboarding };
}
