import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet } from 'react-native';
import type { ListingSummary } from '../../../api/generated';
import { ContentCard } from '../../../components/ContentCard';
import { ScheduleRow } from '../../../components/opportunities/ScheduleRow';
import { Separator } from '../../../components/Separator';
import { ThemedIcon } from '../../../components/ThemedIcon';
import { spacingScale } from '../../../theme/spacingScale';
import { ListingSummaryRow } from './ListingSummaryRow';

interface ListingSummaryCardProps {
  listing: ListingSummary;
  onPress?: () => void;
}

export function ListingSummaryCard({
  listing,
  onPress,
}: ListingSummaryCardProps) {
  return (
    <ContentCard accessible style={styles.card} onPress={onPress}>
      <ListingSummaryRow
        listing={listing}
        trailing={onPress && <ThemedIcon icon={ChevronRight} color="caption" />}
      />
      <Separator />
      <ScheduleRow opportunity={listing} />
    </ContentCard>
  );
}

const styles = StyleSheet.create({ card: { gap: spacingScale.md } });
