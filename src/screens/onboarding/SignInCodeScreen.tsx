import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ActionButton } from '../../components/ActionButton';
import { CodeField } from '../../components/CodeField';
import { ScreenLayout } from '../../components/ScreenLayout';
import { TextLink } from '../../components/TextLink';
import { ThemedText } from '../../components/ThemedText';
import { useFormatters } from '../../i18n/useFormatters';
import type { ScreenProps } from '../../routes';
import { MAX_HEADER_FONT_SCALE } from '../../theme/textStyles';
import { IllustratedHeading } from './components/IllustratedHeading';
import { ResendCodeButton } from './components/ResendCodeButton';
import { SIGN_IN_CODE_LENGTH, useCodeEntry } from './hooks/useCodeEntry';
import { OpenMailIllustration } from './illustrations/OpenMailIllustration';

export function SignInCodeScreen({
  navigation,
  route,
}: ScreenProps<'SignInCode'>) {
  const { email } = route.params;
  const { t } = useTranslation('onboarding');
  const { formatLeftToRight } = useFormatters();
  const { code, errorMessage, isVerifying, changeCode, submitCode } =
    useCodeEntry(email);

  return (
    <ScreenLayout
      isScrollable
      background="card"
      footer={
        <ActionButton
          label={t('code.submit')}
          requiresNetwork
          isLoading={isVerifying}
          onPress={submitCode}
        />
      }
    >
      <View>
        <IllustratedHeading
          illustration={OpenMailIllustration}
          title={t('code.title')}
          description={t('code.description')}
        />
        <TextLink
          isCentered
          variant="labelStrong"
          maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
          label={formatLeftToRight(email)}
          aria-label={t('code.changeEmail', { email })}
          trailingIcon={Pencil}
          onPress={navigation.goBack}
        />
      </View>
      <CodeField
        autoFocus
        label={t('code.label')}
        length={SIGN_IN_CODE_LENGTH}
        value={code}
        error={errorMessage}
        onChangeText={changeCode}
      />
      <View>
        <ThemedText color="secondary" isCentered>
          {t('code.spamHint')}
        </ThemedText>
        <ResendCodeButton email={email} onResent={() => changeCode('')} />
      </View>
    </ScreenLayout>
  );
}
