import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import type { BadgeResponse } from '../../../api/generated';
import { BadgeArtwork } from '../../../components/badges/BadgeArtwork';
import { useBadgeTexts } from '../../../components/badges/useBadgeTexts';
import { PressableSurface } from '../../../components/PressableSurface';
import { ProgressBar } from '../../../components/ProgressBar';
import { ThemedText } from '../../../components/ThemedText';
import { spacingScale } from '../../../theme/spacingScale';
import { useBadgeColumnCount } from './useBadgeColumnCount';

/** The longest one-word name then fills a column. */
const MAX_NAME_FONT_SCALE = 1.8;

interface BadgeGridProps {
  badges: BadgeResponse[];
  /** Smaller tiles, without progress bars. */
  isCompact?: boolean;
}

export function BadgeGrid({ badges, isCompact = false }: BadgeGridProps) {
  const columnCount = useBadgeColumnCount({ isCompact });
  const width = `${Math.floor(100 / columnCount)}%` as const;

  return (
    <View style={styles.grid}>
      {badges.map(badge => (
        <View key={badge.code} style={{ width }}>
          <BadgeTile badge={badge} isCompact={isCompact} />
        </View>
      ))}
    </View>
  );
}

function BadgeTile({
  badge,
  isCompact,
}: {
  badge: BadgeResponse;
  isCompact: boolean;
}) {
  const navigation = useNavigation();
  const { name, progressText, accessibleName } = useBadgeTexts(badge);
  const isLocked = !badge.earnedAt;

  return (
    <PressableSurface
      aria-label={accessibleName}
      onPress={() =>
        navigation.navigate('BadgeDetail', { codeOrId: badge.code })
      }
      style={[
        styles.tile,
        isCompact && styles.compactTile,
        !name.includes(' ') && styles.oneWordTile,
      ]}
    >
      <BadgeArtwork
        code={badge.code}
        size={isCompact ? 64 : 80}
        isLocked={isLocked}
      />
      {isLocked && !isCompact && (
        <View style={styles.progress}>
          <ProgressBar value={badge.progress} max={badge.target} />
        </View>
      )}
      <ThemedText
        variant={isCompact ? 'caption' : 'captionStrong'}
        color={isCompact ? 'secondary' : 'text'}
        maxFontSizeMultiplier={MAX_NAME_FONT_SCALE}
        isCentered
      >
        {name}
      </ThemedText>
      {isLocked && (
        <ThemedText variant="caption" color="caption" isCentered>
          {progressText}
        </ThemedText>
      )}
    </PressableSurface>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacingScale.lg },
  tile: {
    marginHorizontal: spacingScale.xs,
    alignItems: 'center',
    gap: spacingScale.xs,
  },
  compactTile: { marginHorizontal: spacingScale.xxs },
  // One word cannot wrap, so it may extend into the neighbouring columns.
  oneWordTile: { marginHorizontal: -spacingScale.xs },
  progress: { width: 64, marginVertical: spacingScale.xs },
});
