import BadgeCheck from 'lucide-react-native/icons/badge-check';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GroupedCard } from '../../components/GroupedCard';
import { ListRow } from '../../components/ListRow';
import { ScreenLayout } from '../../components/ScreenLayout';
import { SectionHeader } from '../../components/SectionHeader';
import { ThemedText } from '../../components/ThemedText';
import { spacingScale } from '../../theme/spacingScale';
import { ShoppingIllustration } from './components/ShoppingIllustration';

const STEPS = [
  { name: 'choose', icon: HeartHandshake },
  { name: 'shop', icon: ShoppingBag },
  { name: 'confirm', icon: BadgeCheck },
  { name: 'deliver', icon: HandCoins },
] as const;

const QUESTIONS = ['arrival', 'decrease', 'privacy'] as const;

export function GivingGuideScreen() {
  const { t } = useTranslation('give');

  return (
    <ScreenLayout title={t('guide.title')} isScrollable>
      <View style={styles.illustration}>
        <ShoppingIllustration />
      </View>
      <GroupedCard>
        {STEPS.map(({ name, icon }) => (
          <ListRow
            key={name}
            icon={icon}
            title={t(`guide.steps.${name}.title`)}
            subtitle={t(`guide.steps.${name}.message`)}
          />
        ))}
      </GroupedCard>
      <SectionHeader title={t('guide.questionsTitle')} />
      {QUESTIONS.map(name => (
        <View key={name} style={styles.question}>
          <ThemedText role="heading" variant="labelStrong">
            {t(`guide.questions.${name}.title`)}
          </ThemedText>
          <ThemedText color="secondary">
            {t(`guide.questions.${name}.message`)}
          </ThemedText>
        </View>
      ))}
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  illustration: { alignItems: 'center' },
  question: { gap: spacingScale.xs },
});
