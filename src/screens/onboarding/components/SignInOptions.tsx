import { useNavigation } from '@react-navigation/native';
import Mail from 'lucide-react-native/icons/mail';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../../components/ActionButton';
import { useSocialProviders } from '../hooks/useSocialProviders';
import { useSocialSignIn } from '../hooks/useSocialSignIn';
import { SocialSignInButton } from './SocialSignInButton';

export function SignInOptions() {
  const { t } = useTranslation('onboarding');
  const navigation = useNavigation();
  const providers = useSocialProviders();
  const signInMutation = useSocialSignIn();
  const pendingProvider = signInMutation.isPending
    ? signInMutation.variables
    : null;

  return (
    <>
      <ActionButton
        label={t('intro.continueWithEmail')}
        icon={Mail}
        onPress={() => navigation.navigate('SignIn')}
      />
      {providers.map(provider => (
        <SocialSignInButton
          key={provider}
          provider={provider}
          isLoading={provider === pendingProvider}
          isDisabled={pendingProvider !== null}
          onPress={() => signInMutation.mutate(provider)}
        />
      ))}
    </>
  );
}
