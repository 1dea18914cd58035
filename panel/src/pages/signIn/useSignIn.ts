import { useLanguage } from '@damla/common/useLanguage';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useLocation, useNavigate } from 'react-router';
import {
  requestSignInMail,
  verifySignIn,
  type VerifySignInRequest,
} from '../../api/generated';
import type { SignInLocationState } from '../../session/redirectToSignIn';

/** Return a function that sends the sign-in mail, in the panel's language. */
export function useSendSignInMail(): (email: string) => Promise<unknown> {
  const locale = useLanguage();
  return email =>
    requestSignInMail({ body: { email, locale, client: 'panel' } });
}

/** A mutation that exchanges a code or link token for the session cookie, then opens the requested page. */
export function useSignIn() {
  const queryClient = useQueryClient();
  const navigate = useNavigate();
  const state: SignInLocationState | null = useLocation().state;

  return useMutation({
    mutationFn: (credentials: VerifySignInRequest) =>
      verifySignIn({ body: { ...credentials, client: 'panel' } }),
    meta: { isErrorHandled: true },
    onSuccess() {
      // The cache may hold another user's data.
      queryClient.removeQueries();
      return navigate(state?.returnPath ?? '/', { replace: true });
    },
  });
}
