import { useLanguage } from '@damla/common/useLanguage';
import { useMutation } from '@tanstack/react-query';
import {
  requestSignInMail,
  verifySignIn,
  type VerifySignInRequest,
} from '../api/generated';

/** Return a function that sends the sign-in mail, in the panel's language. */
export function useSendSignInMail(): (email: string) => Promise<unknown> {
  const locale = useLanguage();
  return email =>
    requestSignInMail({ body: { email, locale, client: 'panel' } });
}

/** A mutation that exchanges a code or link token for the session cookie. */
export function useSignIn(onSuccess: () => unknown) {
  return useMutation({
    mutationFn: (credentials: VerifySignInRequest) =>
      verifySignIn({ body: { ...credentials, client: 'panel' } }),
    meta: { isErrorHandled: true },
    onSuccess,
  });
}
