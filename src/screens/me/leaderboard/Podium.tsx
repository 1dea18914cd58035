import Crown from 'lucide-react-native/icons/crown';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { LeaderboardEntry } from '../../../api/generated';
import { Monogram } from '../../../components/Monogram';
import { ThemedText } from '../../../components/ThemedText';
import { cornerRadii } from '../../../theme/cornerRadii';
import { createThemedStyles } from '../../../theme/createThemedStyles';
import { spacingScale } from '../../../theme/spacingScale';
import { MAX_HEADER_FONT_SCALE } from '../../../theme/textStyles';
import { useTheme } from '../../../theme/useTheme';
import { HeroCard } from '../components/HeroCard';
import { useEntryLabelFormatter } from './useEntryLabelFormatter';

const STEPS = [
  { height: 76, color: 'gold' },
  { height: 56, color: 'outline' },
  { height: 40, color: 'skinMedium' },
] as const;
const ENTRY_INDEXES_BY_COLUMN = [1, 0, 2];

export const PODIUM_SIZE = STEPS.length;

export function Podium({ entries }: { entries: LeaderboardEntry[] }) {
  const styles = useStyles();
  const formatEntryLabel = useEntryLabelFormatter();
  // One label in rank order, because the columns start with second place.
  const label = entries.slice(0, PODIUM_SIZE).map(formatEntryLabel).join('. ');

  return (
    <View accessible role="img" aria-label={label}>
      <HeroCard style={styles.podium}>
        {ENTRY_INDEXES_BY_COLUMN.map(index => (
          <View key={index} style={styles.column}>
            {entries[index] && <PodiumStep entry={entries[index]} />}
          </View>
        ))}
      </HeroCard>
    </View>
  );
}

/** The step follows the rank, so tied entries have the same height. */
function PodiumStep({ entry }: { entry: LeaderboardEntry }) {
  const { t } = useTranslation('common');
  const { artwork } = useTheme();
  const styles = useStyles();
  const { height, color } = STEPS[entry.rank - 1];
  const textProps = {
    color: 'onFill',
    isCentered: true,
    maxFontSizeMultiplier: MAX_HEADER_FONT_SCALE,
  } as const;

  return (
    <View style={styles.entry}>
      {entry.rank === 1 && (
        <Crown size={22} color={artwork.gold} fill={artwork.gold} />
      )}
      <View style={[styles.ring, { borderColor: artwork[color] }]}>
        <Monogram
          isOnHeader
          name={entry.name}
          shape="circle"
          size={entry.rank === 1 ? 56 : 46}
        />
      </View>
      <ThemedText {...textProps} variant="captionStrong" numberOfLines={3}>
        {entry.name}
      </ThemedText>
      <ThemedText {...textProps} variant="caption">
        {t('units.points', { count: entry.points })}
      </ThemedText>
      <View style={[styles.step, { height }]}>
        <ThemedText variant="headline" color="onFill" allowFontScaling={false}>
          {entry.rank}
        </ThemedText>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  podium: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: spacingScale.sm,
    padding: spacingScale.md,
    paddingBottom: 0,
  },
  column: { flex: 1 },
  entry: { alignItems: 'center' },
  ring: {
    marginVertical: spacingScale.xs,
    padding: spacingScale.xxs,
    borderWidth: 3,
    borderRadius: cornerRadii.full,
  },
  step: {
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    marginTop: spacingScale.sm,
    borderTopStartRadius: cornerRadii.lg,
    borderTopEndRadius: cornerRadii.lg,
    backgroundColor: colors.headerControl,
  },
}));
