import { toApiError } from '@damla/common/api/ApiError';
import { useErrorMessage } from '@damla/common/api/useErrorMessage';
import { zodResolver } from '@hookform/resolvers/zod';
import type { TFunction } from 'i18next';
import Mail from 'lucide-react-native/icons/mail';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { ActionButton } from '../../components/ActionButton';
import { FormTextField } from '../../components/FormTextField';
import { ScreenLayout } from '../../components/ScreenLayout';
import { TextLink } from '../../components/TextLink';
import type { ScreenProps } from '../../routes';
import { IllustratedHeading } from './components/IllustratedHeading';
import { useSignInMail } from './hooks/useSignInMail';
import { SendMailIllustration } from './illustrations/SendMailIllustration';

function createSignInSchema(t: TFunction<'onboarding'>) {
  return z.object({
    email: z
      .string()
      .trim()
      .pipe(z.email(t('signIn.emailInvalid'))),
  });
}

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>) {
  const { t } = useTranslation('onboarding');
  const getErrorMessage = useErrorMessage();
  const mailMutation = useSignInMail();
  const { control, handleSubmit, setError } = useForm({
    resolver: zodResolver(createSignInSchema(t)),
    defaultValues: { email: '' },
  });
  const isMailLimitReached =
    mailMutation.isError &&
    toApiError(mailMutation.error).code === 'sign_in_mail_limit_reached';

  function showError(error: unknown) {
    const isEmailRejected = 'email' in toApiError(error).fields;
    setError('email', {
      message: isEmailRejected
        ? t('signIn.emailInvalid')
        : getErrorMessage(error),
    });
  }

  function openCodeScreen(email: string) {
    navigation.navigate('SignInCode', { email });
  }

  const sendMail = handleSubmit(({ email }) =>
    mailMutation.mutate(email, {
      onSuccess: () => openCodeScreen(email),
      onError: showError,
    }),
  );

  return (
    <ScreenLayout
      isScrollable
      background="card"
      footer={
        <ActionButton
          label={t('signIn.submit')}
          requiresNetwork
          isLoading={mailMutation.isPending}
          onPress={sendMail}
        />
      }
    >
      <IllustratedHeading
        illustration={SendMailIllustration}
        title={t('signIn.title')}
        description={t('signIn.description')}
      />
      <FormTextField
        control={control}
        name="email"
        label={t('signIn.emailLabel')}
        placeholder={t('signIn.emailPlaceholder')}
        icon={Mail}
        isLeftToRight
        autoFocus
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        inputMode="email"
        enterKeyHint="send"
        onSubmitEditing={mailMutation.isPending ? undefined : () => sendMail()}
      />
      {isMailLimitReached && (
        <TextLink
          label={t('signIn.enterCode')}
          onPress={() => openCodeScreen(mailMutation.variables)}
        />
      )}
    </ScreenLayout>
  );
}
