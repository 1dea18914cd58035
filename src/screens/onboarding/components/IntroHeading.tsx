import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Logo } from '../../../components/illustrations/Logo';
import { ThemedText } from '../../../components/ThemedText';
import { spacingScale } from '../../../theme/spacingScale';
import { createTextStyles } from '../../../theme/textStyles';
import { useIsCompactHeading } from '../../../theme/useIsCompactHeading';

const APP_NAME = 'Damla';

export function IntroHeading() {
  const { t } = useTranslation('onboarding');
  const isCompact = useIsCompactHeading();
  const sloganVariant = isCompact ? 'title' : 'display';

  return (
    <View style={styles.heading}>
      <View style={styles.brand}>
        <Logo size={isCompact ? 36 : 44} />
        <ThemedText allowFontScaling={false} style={styles.wordmark}>
          {APP_NAME}
        </ThemedText>
      </View>
      <View accessible role="heading">
        <ThemedText variant={sloganVariant} isCentered>
          {t('intro.sloganFirstLine')}
        </ThemedText>
        <ThemedText variant={sloganVariant} color="brand" isCentered>
          {t('intro.sloganSecondLine')}
        </ThemedText>
      </View>
      <ThemedText
        variant={isCompact ? 'body' : 'bodyLarge'}
        color="secondary"
        isCentered
        style={styles.description}
      >
        {t('intro.description')}
      </ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacingScale.sm, paddingHorizontal: spacingScale.gutter },
  brand: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacingScale.sm,
  },
  // The wordmark has the same typeface in every language.
  wordmark: createTextStyles('en').headline,
  description: { maxWidth: 310, alignSelf: 'center' },
});
