import { toApiError } from '@damla/common/api/ApiError';
import { useMutation } from '@tanstack/react-query';
import { verifySignInMutation } from '../../../api/generated/@tanstack/react-query.gen';
import { useAuth } from '../../../auth/useAuth';

const HTTP_UNPROCESSABLE_CONTENT = 422;

/** True for a wrong, expired, used or malformed code or token, which a retry cannot fix. */
export function isCredentialRejected(error: unknown): boolean {
  return toApiError(error).status === HTTP_UNPROCESSABLE_CONTENT;
}

/** A mutation that exchanges a mailed code or link token for a session. */
export function useSignInVerification() {
  const { signIn } = useAuth();

  return useMutation({
    ...verifySignInMutation(),
    meta: { isErrorHandled: true },
    onSuccess: ({ sessionToken }) => signIn(sessionToken),
  });
}
