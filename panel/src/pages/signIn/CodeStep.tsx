import { toApiError } from '@damla/common/api/ApiError';
import { useErrorMessage } from '@damla/common/api/useErrorMessage';
import { isolateLeftToRight } from '@damla/common/bidi';
import { Button, Group, PinInput, Text, Title } from '@mantine/core';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ResendButton } from './ResendButton';
import { useSignIn } from './useSignIn';

const CODE_LENGTH = 6;
const DIGITS_OF_ANY_SCRIPT = /^\p{Nd}+$/u;

export function CodeStep({
  email,
  onBack,
}: {
  email: string;
  onBack: () => void;
}) {
  const { t } = useTranslation('signIn');
  const getErrorMessage = useErrorMessage();
  const signIn = useSignIn();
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
      <Title>{t('code.title')}</Title>
      <Text c="neutral">
        {t('code.message', { email: isolateLeftToRight(email) })}
      </Text>
      <PinInput
        ref={firstCellRef}
        length={CODE_LENGTH}
        size="lg"
        gap="md"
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
      <Button
        loading={signIn.isPending}
        disabled={code.length < CODE_LENGTH}
        onClick={() => submitCode(code)}
      >
        {t('submit')}
      </Button>
      <Group justify="space-between" gap={0}>
        <ResendButton email={email} />
        <Button variant="subtle" px="xs" onClick={onBack}>
          {t('code.changeEmail')}
        </Button>
      </Group>
    </>
  );
}
