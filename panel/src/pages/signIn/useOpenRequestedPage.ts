import { useQueryClient } from '@tanstack/react-query';
import { useLocation, useNavigate } from 'react-router';
import type { SignInLocationState } from '../../session/redirectToSignIn';

/** Return a function that opens the page which redirected to the sign-in page. */
export function useOpenRequestedPage(): () => unknown {
  const queryClient = useQueryClient();
  const navigate = useNavigate();
  const state: SignInLocationState | null = useLocation().state;

  return () => {
    // The cache may hold another user's data.
    queryClient.removeQueries();
    return navigate(state?.returnPath ?? '/', { replace: true });
  };
}
