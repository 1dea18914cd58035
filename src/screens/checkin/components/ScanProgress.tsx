import { useIsOnline } from '@damla/common/api/useIsOnline';
import { filterAttendees } from '@damla/common/checkin/attendeeFilters';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { CheckinAttendee } from '../../../api/generated';
import { ProgressBar } from '../../../components/ProgressBar';
import { StatusTag } from '../../../components/StatusTag';
import { ThemedText } from '../../../components/ThemedText';
import { spacingScale } from '../../../theme/spacingScale';

interface ScanProgressProps {
  attendees: CheckinAttendee[];
  pendingScanCount: number;
}

export function ScanProgress({
  attendees,
  pendingScanCount,
}: ScanProgressProps) {
  const { t } = useTranslation('staff');
  const isOnline = useIsOnline();
  const checkedInCount = filterAttendees(attendees, 'checkedIn').length;
  const registeredCount = filterAttendees(attendees, 'registered').length;

  return (
    <View style={styles.container}>
      <View style={styles.row}>
        <ThemedText variant="label" color="secondary">
          {t('progress', { checkedInCount, registeredCount })}
        </ThemedText>
        {pendingScanCount > 0 ? (
          <StatusTag
            icon={CloudUpload}
            tone="warning"
            label={t('pendingScans', { count: pendingScanCount })}
          />
        ) : (
          !isOnline && (
            <StatusTag icon={WifiOff} tone="neutral" label={t('offline')} />
          )
        )}
      </View>
      <ProgressBar value={checkedInCount} max={Math.max(registeredCount, 1)} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacingScale.sm },
  row: {
    minHeight: spacingScale.xl,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacingScale.xs,
  },
});
