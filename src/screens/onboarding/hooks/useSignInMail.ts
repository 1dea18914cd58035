import { useMutation } from '@tanstack/react-query';
import { requestSignInMail } from '../../../api/generated';
import { useLanguage } from '../../../i18n/useLanguage';

/** A mutation that sends the sign-in mail to an address, in the app's language. */
export function useSignInMail() {
  const locale = useLanguage();

  return useMutation({
    mutationFn: (email: string) =>
      requestSignInMail({ body: { email, locale } }),
    meta: { isErrorHandled: true },
  });
}
