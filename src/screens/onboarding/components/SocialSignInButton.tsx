import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { BusyIndicator } from '../../../components/BusyIndicator';
import { PressableSurface } from '../../../components/PressableSurface';
import { ThemedText } from '../../../components/ThemedText';
import type { SocialProvider } from '../../../services';
import { controlSizes } from '../../../theme/controlSizes';
import { cornerRadii } from '../../../theme/cornerRadii';
import { spacingScale } from '../../../theme/spacingScale';
import { providerColors } from './providerColors';
import { ProviderLogo } from './ProviderLogo';

interface SocialSignInButtonProps {
  provider: SocialProvider;
  isLoading: boolean;
  isDisabled: boolean;
  onPress: () => void;
}

export function SocialSignInButton({
  provider,
  isLoading,
  isDisabled,
  onPress,
}: SocialSignInButtonProps) {
  const { t } = useTranslation('onboarding');
  const color = providerColors[provider].foreground;

  return (
    <PressableSurface
      aria-busy={isLoading}
      disabled={isDisabled}
      onPress={onPress}
      style={styles.button}
    >
      {isLoading ? (
        <BusyIndicator color={color} />
      ) : (
        <ProviderLogo provider={provider} />
      )}
      <ThemedText
        variant="subheading"
        isCentered
        style={[styles.label, { color }]}
      >
        {t(`intro.continueWith.${provider}`)}
      </ThemedText>
    </PressableSurface>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: controlSizes.height,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacingScale.md,
    padding: spacingScale.md,
    borderRadius: cornerRadii.lg,
    borderWidth: 1,
    borderColor: providerColors.buttonBorder,
    backgroundColor: providerColors.buttonBackground,
  },
  label: { flexShrink: 1 },
});
