import { isolateText } from '@damla/common/bidi';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { BloodRequestSummary } from '../../api/generated';
import { useFormatters } from '../../i18n/useFormatters';
import { spacingScale } from '../../theme/spacingScale';
import { useIsLargeText } from '../../theme/useIsLargeText';
import { useCurrentTime } from '../../utils/useCurrentTime';
import { ProgressBar } from '../ProgressBar';
import { ThemedText } from '../ThemedText';
import { BloodTypeTile } from './BloodTypeTile';
import { RequestStatusTag } from './RequestStatusTag';
import { useDonorCountLabel } from './useDonorCountLabel';

export interface RequestProps {
  request: BloodRequestSummary;
}

/** The content of a request's card: type, hospital, progress and deadline. */
export function RequestOverview({ request }: RequestProps) {
  const { t } = useTranslation('blood');
  const donorCountLabel = useDonorCountLabel(request);
  const isStacked = useIsLargeText();
  const isOpen = request.status === 'open';

  return (
    <View style={styles.overview}>
      <View style={isStacked ? styles.stackedHeading : styles.heading}>
        <BloodTypeTile
          bloodType={request.bloodType}
          variant={isOpen ? 'solid' : 'muted'}
          size={56}
          accessible={false}
        />
        <View style={!isStacked && styles.titles}>
          <ThemedText variant="subheading">{request.hospitalName}</ThemedText>
          <PostedCaption request={request} />
        </View>
      </View>
      {isOpen && (
        <ProgressBar
          tone="danger"
          value={request.responderCount}
          max={request.units}
        />
      )}
      <View style={styles.facts}>
        <ThemedText variant="caption" color="secondary">
          {`${t('units', { count: request.units })} · ${donorCountLabel}`}
        </ThemedText>
        <RequestStatusTag request={request} isCompact />
      </View>
    </View>
  );
}

function PostedCaption({ request }: RequestProps) {
  const { t } = useTranslation('blood');
  const { formatElapsedTime } = useFormatters();
  const time = formatElapsedTime(request.createdAt, useCurrentTime());

  return (
    <ThemedText variant="caption" color="caption">
      {t('posted', { city: isolateText(request.cityDetails.name), time })}
    </ThemedText>
  );
}

const styles = StyleSheet.create({
  overview: { gap: spacingScale.md },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacingScale.md },
  stackedHeading: { gap: spacingScale.sm },
  titles: { flex: 1, gap: spacingScale.xxs },
  facts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacingScale.sm,
  },
});
