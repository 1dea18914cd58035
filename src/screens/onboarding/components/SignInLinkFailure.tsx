import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components/EmptyState';
import { ErrorState } from '../../../components/ErrorState';
import { isCredentialRejected } from '../hooks/useSignInVerification';
import { ExpiredLinkIllustration } from '../illustrations/ExpiredLinkIllustration';

interface SignInLinkFailureProps {
  error: unknown;
  onRetry: () => void;
  onRequestNewLink: () => void;
}

export function SignInLinkFailure({
  error,
  onRetry,
  onRequestNewLink,
}: SignInLinkFailureProps) {
  const { t } = useTranslation('onboarding');

  return isCredentialRejected(error) ? (
    <EmptyState
      illustration={<ExpiredLinkIllustration />}
      title={t('link.expiredTitle')}
      message={t('link.expiredDescription')}
      action={{ label: t('link.requestNew'), onPress: onRequestNewLink }}
    />
  ) : (
    <ErrorState error={error} onRetry={onRetry} />
  );
}
