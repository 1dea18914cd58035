import { useCountdown } from '@damla/common/useCountdown';
import { Button, Text } from '@mantine/core';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { showSuccessToast } from '../components/showToast';
import { useSendSignInMail } from './signInRequests';

const RESEND_DELAY_SECONDS = 30;

export function ResendButton({ email }: { email: string }) {
  const { t } = useTranslation('signIn');
  const { remainingSeconds, restartCountdown } =
    useCountdown(RESEND_DELAY_SECONDS);
  const resend = useMutation({
    mutationFn: useSendSignInMail(),
    onSuccess() {
      restartCountdown();
      showSuccessToast(t('code.resent'));
    },
  });

  if (remainingSeconds > 0) {
    return (
      <Text c="dimmed">
        {t('code.resendIn', { seconds: remainingSeconds })}
      </Text>
    );
  }
  return (
    <Button
      variant="subtle"
      px="xs"
      mx={-8}
      loading={resend.isPending}
      onClick={() => resend.mutate(email)}
    >
      {t('code.resend')}
    </Button>
  );
}
