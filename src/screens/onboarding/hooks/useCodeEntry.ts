import { useErrorMessage } from '@damla/common/api/useErrorMessage';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  isCredentialRejected,
  useSignInVerification,
} from './useSignInVerification';

export const SIGN_IN_CODE_LENGTH = 6;

/** The state of the code field. The last digit submits the code. */
export function useCodeEntry(email: string) {
  const { t } = useTranslation('onboarding');
  const getErrorMessage = useErrorMessage();
  const { mutate: verifySignIn, isPending: isVerifying } =
    useSignInVerification();
  const [code, setCode] = useState('');
  const [errorMessage, setErrorMessage] = useState<string>();

  function showError(error: unknown) {
    setErrorMessage(getErrorMessage(error));
    // Paste and autofill need an empty field. After other failures the code may still work.
    if (isCredentialRejected(error)) {
      setCode('');
    }
  }

  function verifyCode(enteredCode: string) {
    if (enteredCode.length < SIGN_IN_CODE_LENGTH) {
      setErrorMessage(t('code.incomplete'));
      return;
    }
    verifySignIn(
      { body: { email, code: enteredCode } },
      { onError: showError },
    );
  }

  function changeCode(newCode: string) {
    if (isVerifying) {
      return;
    }
    setCode(newCode);
    setErrorMessage(undefined);
    if (newCode.length === SIGN_IN_CODE_LENGTH) {
      verifyCode(newCode);
    }
  }

  return {
    code,
    errorMessage,
    isVerifying,
    changeCode,
    submitCode: () => verifyCode(code),
  };
}
