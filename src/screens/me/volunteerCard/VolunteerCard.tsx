import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useCurrentUser } from '../../../auth/useCurrentUser';
import { getDiscStyle } from '../../../components/discStyle';
import { Logo } from '../../../components/illustrations/Logo';
import { ThemedText } from '../../../components/ThemedText';
import { useFormatters } from '../../../i18n/useFormatters';
import { spacingScale } from '../../../theme/spacingScale';
import { useTheme } from '../../../theme/useTheme';
import { HeroCard } from '../components/HeroCard';
import { useImpactStatistics } from '../hooks/useImpactStatistics';

export function VolunteerCard() {
  const { t } = useTranslation('wallet');
  const { artwork } = useTheme();
  const { formatCalendarDate, formatNumber } = useFormatters();
  const user = useCurrentUser();
  const timeZone = user.cityDetails?.timeZone;
  const joinDate = formatCalendarDate(user.createdAt, timeZone, 'full');
  const statistics = [
    ...useImpactStatistics(user),
    {
      value: formatNumber(user.certificateCount),
      label: t('card.certificates'),
    },
  ];

  return (
    <HeroCard style={styles.card}>
      <View style={styles.header}>
        <View style={getDiscStyle(40, 'rounded', artwork.white)}>
          <Logo size={28} />
        </View>
        <ThemedText variant="labelStrong" color="onFill" style={styles.role}>
          {t('card.volunteer')}
        </ThemedText>
      </View>
      <View>
        <ThemedText role="heading" variant="title" color="onFill">
          {user.displayName}
        </ThemedText>
        <ThemedText color="onFill">
          {t('card.memberSince', { date: joinDate })}
        </ThemedText>
      </View>
      <View style={styles.statistics}>
        {statistics.map(({ value, label }) => (
          <View key={label} accessible style={styles.statistic}>
            <ThemedText variant="heading" color="onFill">
              {value}
            </ThemedText>
            <ThemedText variant="caption" color="onFill">
              {label}
            </ThemedText>
          </View>
        ))}
      </View>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacingScale.gutter },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacingScale.md },
  role: { flex: 1 },
  statistics: { flexDirection: 'row', flexWrap: 'wrap', gap: spacingScale.sm },
  statistic: { flexGrow: 1, maxWidth: '100%' },
});
