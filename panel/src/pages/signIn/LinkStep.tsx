import { useErrorMessage } from '@damla/common/api/useErrorMessage';
import { Button, Text, Title } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import { NoticeBanner } from '../../components/NoticeBanner';
import { SIGN_IN_PATH } from '../../session/redirectToSignIn';
import { useSignIn } from './useSignIn';

/** Waits for a click, since a mail scanner that runs the page would otherwise consume `token`. */
export function LinkStep({ token }: { token: string }) {
  const { t } = useTranslation('signIn');
  const getErrorMessage = useErrorMessage();
  const signIn = useSignIn();

  return (
    <>
      <Title>{t('link.title')}</Title>
      <Text c="neutral">{t('link.message')}</Text>
      {signIn.isError && (
        <NoticeBanner tone="danger">
          {getErrorMessage(signIn.error)}
        </NoticeBanner>
      )}
      <Button
        loading={signIn.isPending}
        onClick={() => signIn.mutate({ token })}
      >
        {t('submit')}
      </Button>
      {signIn.isError && (
        <Button component={Link} to={SIGN_IN_PATH} replace variant="default">
          {t('link.requestNew')}
        </Button>
      )}
    </>
  );
}
