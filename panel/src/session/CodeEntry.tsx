import { toApiError } from '@damla/common/api/ApiError';
import { useErrorMessage } from '@damla/common/api/useErrorMessage';
import { PinInput, Text } from '@mantine/core';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { GuardedButton } from '../components/GuardedButton';
import { useSignIn } from './signInRequests';

const CODE_LENGTH = 6;
const DIGITS_OF_ANY_SCRIPT = /^\p{Nd}+$/u;

const PIN_INPUT_STYLES = {
  root: { justifyContent: 'space-between' },
  pinInput: { width: '14%' },
};

/** The cells for the code that was mailed to `email`, and their submit button. */
export function CodeEntry({
  email,
  onSignedIn,
}: {
  email: string;
  onSignedIn: () => unknown;
}) {
  const { t } = useTranslation('signIn');
  const getErrorMessage = useErrorMessage();
  const signIn = useSignIn(onSignedIn);
  const [code, setCode] = useState('');
  const firstCellRef = useRef<HTMLInputElement>(null);

  function clearRejectedCode(error: unknown): void {
    if (toApiError(error).status === 422) {
      setCode('');
      firstCellRef.current?.focus();
    }
  }

  function submitCode(enteredCode: string): void {
    signIn.mutate({ email, code: enteredCode }, { onError: clearRejectedCode });
  }

  return (
    <>
      <PinInput
        ref={firstCellRef}
        length={CODE_LENGTH}
        size="lg"
        gap={0}
        styles={PIN_INPUT_STYLES}
        type={DIGITS_OF_ANY_SCRIPT}
        inputMode="numeric"
        placeholder=""
        oneTimeCode
        autoFocus
        readOnly={signIn.isPending}
        error={signIn.isError}
        getInputProps={index => ({
          'aria-label': t('code.digit', { position: index + 1 }),
        })}
        value={code}
        onChange={setCode}
        onComplete={submitCode}
      />
      {signIn.isError && (
        <Text role="alert" c="danger">
          {getErrorMessage(signIn.error)}
        </Text>
      )}
      <GuardedButton
        loading={signIn.isPending}
        disabledReason={code.length < CODE_LENGTH && t('code.incomplete')}
        onClick={() => submitCode(code)}
      >
        {t('submit')}
      </GuardedButton>
    </>
  );
}
