import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { BusyIndicator } from '../../../components/BusyIndicator';
import { Logo } from '../../../components/illustrations/Logo';
import { ThemedText } from '../../../components/ThemedText';
import { useAnnouncement } from '../../../components/useAnnouncement';
import { spacingScale } from '../../../theme/spacingScale';

export function SignInProgress() {
  const { t } = useTranslation('onboarding');
  const message = t('link.progress');
  useAnnouncement(message);

  return (
    <View style={styles.container}>
      <Logo size={88} />
      <ThemedText role="heading" variant="heading" isCentered>
        {message}
      </ThemedText>
      <BusyIndicator />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacingScale.lg,
  },
});
