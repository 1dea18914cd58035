import { ScrollView, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useAuth } from '../../auth/useAuth';
import { FocusedStatusBar } from '../../components/FocusedStatusBar';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { spacingScale } from '../../theme/spacingScale';
import { IntroHeading } from './components/IntroHeading';
import { LanguageButton } from './components/LanguageButton';
import { LegalLinks } from './components/LegalLinks';
import { SessionExpiredBanner } from './components/SessionExpiredBanner';
import { SignInOptions } from './components/SignInOptions';
import { IntroIllustration } from './illustrations/IntroIllustration';

export function IntroScreen() {
  const { isSessionExpired } = useAuth();
  const styles = useStyles();

  return (
    <SafeAreaView style={styles.screen}>
      <FocusedStatusBar />
      <ScrollView
        alwaysBounceVertical={false}
        contentContainerStyle={styles.content}
      >
        <IntroHeading />
        <View style={styles.illustration}>
          <IntroIllustration />
        </View>
        <View style={styles.footer}>
          <View style={styles.signInOptions}>
            {isSessionExpired && <SessionExpiredBanner />}
            <SignInOptions />
          </View>
          <View style={styles.links}>
            <LanguageButton />
            <View style={styles.links}>
              <LegalLinks />
            </View>
          </View>
        </View>
      </ScrollView>
    </SafeAreaView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.card },
  content: {
    flexGrow: 1,
    justifyContent: 'space-between',
    gap: spacingScale.lg,
    paddingTop: spacingScale.md,
  },
  illustration: { flexGrow: 1, minHeight: 104, maxHeight: 234 },
  footer: { paddingHorizontal: spacingScale.gutter },
  signInOptions: { gap: spacingScale.md },
  links: {
    maxWidth: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacingScale.xl,
  },
}));
