import { useErrorMessage } from '@damla/common/api/useErrorMessage';
import { useIsOnline } from '@damla/common/api/useIsOnline';
import moment from 'moment';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../../components/ActionButton';
import { showToast } from '../../../components/showToast';
import { useCountdown } from '@damla/common/useCountdown';
import { useSignInMail } from '../hooks/useSignInMail';

export const RESEND_DELAY_SECONDS = 45;

interface ResendCodeButtonProps {
  email: string;
  onResent: () => void;
}

export function ResendCodeButton({ email, onResent }: ResendCodeButtonProps) {
  const { t } = useTranslation('onboarding');
  const getErrorMessage = useErrorMessage();
  const mailMutation = useSignInMail();
  const isOnline = useIsOnline();
  const { remainingSeconds, restartCountdown } =
    useCountdown(RESEND_DELAY_SECONDS);
  const isCountingDown = remainingSeconds > 0;
  const time = moment.unix(remainingSeconds).utc().locale('en').format('m:ss');

  function resendCode() {
    mailMutation.mutate(email, {
      onSuccess() {
        restartCountdown();
        showToast({ message: t('code.resent') });
        onResent();
      },
      onError: error =>
        showToast({ tone: 'danger', message: getErrorMessage(error) }),
    });
  }

  return (
    <ActionButton
      variant="ghost"
      size="small"
      label={isCountingDown ? t('code.resendIn', { time }) : t('code.resend')}
      isDisabled={isCountingDown || !isOnline}
      isLoading={mailMutation.isPending}
      onPress={resendCode}
    />
  );
}
