import { type StyleProp, View, type ViewStyle } from 'react-native';
import type { LeaderboardEntry } from '../../../api/generated';
import { InfoRow } from '../../../components/InfoRow';
import { Monogram } from '../../../components/Monogram';
import { ThemedText } from '../../../components/ThemedText';
import { useFormatters } from '../../../i18n/useFormatters';
import { createThemedStyles } from '../../../theme/createThemedStyles';
import { spacingScale } from '../../../theme/spacingScale';
import { useIsLargeText } from '../../../theme/useIsLargeText';
import { useEntryLabelFormatter } from './useEntryLabelFormatter';

interface EntryRowProps {
  entry: LeaderboardEntry;
  title?: string;
  subtitle?: string;
  style?: StyleProp<ViewStyle>;
}

export function EntryRow({
  entry,
  title = entry.name,
  subtitle,
  style,
}: EntryRowProps) {
  const { formatNumber } = useFormatters();
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const formatEntryLabel = useEntryLabelFormatter();
  const label = formatEntryLabel({ ...entry, name: title });

  return (
    <View
      accessible
      role="group"
      aria-label={subtitle ? `${label}. ${subtitle}` : label}
      style={[styles.row, entry.isOwn && styles.ownRow, style]}
    >
      <ThemedText
        variant="labelStrong"
        color={entry.isOwn ? 'brand' : 'secondary'}
        isCentered
        style={styles.rank}
      >
        {formatNumber(entry.rank)}
      </ThemedText>
      <InfoRow
        leading={
          !isLargeText && (
            <Monogram
              name={entry.name}
              isOnHeader={entry.isOwn}
              shape="circle"
              size={40}
            />
          )
        }
        title={title}
        subtitle={subtitle}
        subtitleColor="secondary"
        trailing={
          <ThemedText variant="subheading" color="brand">
            {formatNumber(entry.points)}
          </ThemedText>
        }
        style={styles.details}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ tones }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacingScale.sm,
    paddingVertical: spacingScale.sm,
    paddingStart: spacingScale.md,
    paddingEnd: spacingScale.lg,
  },
  ownRow: { backgroundColor: tones.brand.tint },
  rank: { minWidth: 24 },
  details: { flex: 1 },
}));
