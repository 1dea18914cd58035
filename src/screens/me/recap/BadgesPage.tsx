import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { BadgeCode } from '../../../api/generated';
import { BadgeArtwork } from '../../../components/badges/BadgeArtwork';
import { BadgeWithConfetti } from '../../../components/badges/BadgeWithConfetti';
import { ThemedText } from '../../../components/ThemedText';
import { spacingScale } from '../../../theme/spacingScale';
import { RecapPage } from './RecapPage';

const MAX_LARGE_BADGE_COUNT = 4;

export function BadgesPage({ codes }: { codes: BadgeCode[] }) {
  const { t } = useTranslation(['me', 'common']);

  return (
    <RecapPage title={t('recap.badgesTitle')}>
      <View style={styles.grid}>
        {codes.map(code => (
          <View key={code} style={styles.badge}>
            {codes.length > MAX_LARGE_BADGE_COUNT ? (
              <BadgeArtwork code={code} size={72} />
            ) : (
              <BadgeWithConfetti
                code={code}
                size={codes.length > 1 ? 116 : 220}
              />
            )}
            <ThemedText variant="captionStrong" isCentered>
              {t(`common:badges.${code}.name`)}
            </ThemedText>
          </View>
        ))}
      </View>
    </RecapPage>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-evenly',
    rowGap: spacingScale.lg,
  },
  badge: {
    minWidth: '33%',
    maxWidth: '100%',
    paddingHorizontal: spacingScale.xs,
    alignItems: 'center',
    gap: spacingScale.xs,
  },
});
