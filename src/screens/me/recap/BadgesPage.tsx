import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { BadgeCode } from '../../../api/generated';
import { BadgeArtwork } from '../../../components/badges/BadgeArtwork';
import { BadgeWithConfetti } from '../../../components/badges/BadgeWithConfetti';
import { ThemedText } from '../../../components/ThemedText';
import { spacingScale } from '../../../theme/spacingScale';
import { MAX_HEADER_FONT_SCALE } from '../../../theme/textStyles';
import { useIsNarrowLayout } from '../../../theme/useIsNarrowLayout';
import { RecapPage } from './RecapPage';

const MAX_LARGE_BADGE_COUNT = 4;

export function BadgesPage({ codes }: { codes: BadgeCode[] }) {
  const { t } = useTranslation(['me', 'common']);
  const isNarrow = useIsNarrowLayout();
  const isSmall = codes.length > MAX_LARGE_BADGE_COUNT;
  const columnCount = isSmall && !isNarrow ? 3 : Math.min(codes.length, 2);
  const width = `${Math.floor(100 / columnCount)}%` as const;

  return (
    <RecapPage title={t('recap.badgesTitle')}>
      <View style={styles.grid}>
        {codes.map(code => (
          <View key={code} style={[styles.badge, { width }]}>
            {isSmall ? (
              <BadgeArtwork code={code} size={72} />
            ) : (
              <BadgeWithConfetti
                code={code}
                size={codes.length > 1 ? 116 : 220}
              />
            )}
            <ThemedText
              variant="captionStrong"
              isCentered
              maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
            >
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
    justifyContent: 'center',
    rowGap: spacingScale.lg,
  },
  badge: {
    paddingHorizontal: spacingScale.xxs,
    alignItems: 'center',
    gap: spacingScale.xs,
  },
});
