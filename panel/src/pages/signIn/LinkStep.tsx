import { toApiError } from '@damla/common/api/ApiError';
import { useErrorMessage } from '@damla/common/api/useErrorMessage';
import { Button, Text, Title } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import { ErrorBanner } from '../../components/ErrorBanner';
import { SIGN_IN_PATH } from '../../session/redirectToSignIn';
import { useSignIn } from '../../session/signInRequests';
import { useOpenRequestedPage } from './useOpenRequestedPage';

/** Waits for a click, since a mail scanner that runs the page would otherwise consume `token`. */
export function LinkStep({ token }: { token: string }) {
  const { t } = useTranslation('signIn');
  const getErrorMessage = useErrorMessage();
  const signIn = useSignIn(useOpenRequestedPage());

  const isTokenRejected = toApiError(signIn.error).status === 422;

  return (
    <>
      <Title>{t(isTokenRejected ? 'email.title' : 'link.title')}</Title>
      {!isTokenRejected && <Text c="neutral">{t('link.message')}</Text>}
      {signIn.isError && (
        <ErrorBanner>{getErrorMessage(signIn.error)}</ErrorBanner>
      )}
      {isTokenRejected ? (
        <Button component={Link} to={SIGN_IN_PATH} replace>
          {t('link.requestNew')}
        </Button>
      ) : (
        <Button
          loading={signIn.isPending}
          onClick={() => signIn.mutate({ token })}
        >
          {t('submit')}
        </Button>
      )}
    </>
  );
}
