import { useLanguage } from '@damla/common/useLanguage';
import { useMutation } from '@tanstack/react-query';
import { requestSignInMail } from '../../../api/generated';

/** A mutation that sends the sign-in mail to an address, in the app's language. */
export function useSignInMail() {
  const locale = useLanguage();

  return useMutation({
    mutationFn: (email: string) =>
      requestSignInMail({ body: { email, locale } }),
    meta: { isErrorHandled: true },
  });
}
