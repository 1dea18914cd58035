import { useEffect } from 'react';
import { ScreenLayout } from '../../components/ScreenLayout';
import type { ScreenProps } from '../../routes';
import { SignInLinkFailure } from './components/SignInLinkFailure';
import { SignInProgress } from './components/SignInProgress';
import { useSignInVerification } from './hooks/useSignInVerification';

export function SignInLinkScreen({
  navigation,
  route,
}: ScreenProps<'SignInLink'>) {
  const { token } = route.params;
  const { mutate: verifySignIn, error } = useSignInVerification();

  useEffect(() => verifySignIn({ body: { token } }), [token, verifySignIn]);

  return (
    <ScreenLayout isScrollable background="card">
      {error ? (
        <SignInLinkFailure
          error={error}
          onRetry={() => verifySignIn({ body: { token } })}
          onRequestNewLink={() => navigation.popTo('SignIn')}
        />
      ) : (
        <SignInProgress />
      )}
    </ScreenLayout>
  );
}
