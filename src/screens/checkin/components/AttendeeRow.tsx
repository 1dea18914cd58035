import { formatTicketCode } from '@damla/common/ticketCodes';
import Check from 'lucide-react-native/icons/check';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { CheckinAttendee } from '../../../api/generated';
import { ActionButton } from '../../../components/ActionButton';
import { ContentCard } from '../../../components/ContentCard';
import { IconButton } from '../../../components/IconButton';
import { Monogram } from '../../../components/Monogram';
import { StatusTag } from '../../../components/StatusTag';
import { ThemedText } from '../../../components/ThemedText';
import { spacingScale } from '../../../theme/spacingScale';
import { useIsLargeText } from '../../../theme/useIsLargeText';
import { useIsNarrowLayout } from '../../../theme/useIsNarrowLayout';
import { useCheckinLabel } from '../hooks/useCheckinLabel';

interface AttendeeRowProps {
  attendee: CheckinAttendee;
  timeZone: string;
  onCheckIn: (attendee: CheckinAttendee) => void;
  onUndo: (attendee: CheckinAttendee) => void;
}

export const AttendeeRow = memo(
  ({ attendee, timeZone, onCheckIn, onUndo }: AttendeeRowProps) => {
    const { t } = useTranslation(['staff', 'common']);
    const { displayName: name, status } = attendee;
    const isNarrow = useIsNarrowLayout();
    const isLargeText = useIsLargeText();
    const checkinLabel = useCheckinLabel(attendee, timeZone);
    const isExpected = status === 'registered' && !checkinLabel;

    return (
      <ContentCard style={styles.row}>
        {!isNarrow && (
          <Monogram name={name} size={40} shape="circle" tone="brand" />
        )}
        <View
          accessible
          style={[styles.texts, isExpected && isLargeText && styles.fullWidth]}
        >
          <ThemedText variant="label">{name}</ThemedText>
          {checkinLabel && (
            <StatusTag icon={Check} tone="success" label={checkinLabel} />
          )}
          {status === 'waitlisted' && (
            <StatusTag
              tone="warning"
              label={t('common:registrationStatuses.waitlisted')}
            />
          )}
          {isExpected && (
            <ThemedText variant="caption" color="caption" isLeftToRight>
              {formatTicketCode(attendee.ticketCode)}
            </ThemedText>
          )}
        </View>
        {checkinLabel && (
          <IconButton
            icon={Undo2}
            label={t('attendees.undoName', { name })}
            color="caption"
            onPress={() => onUndo(attendee)}
          />
        )}
        {isExpected && (
          <ActionButton
            label={t('attendees.checkIn')}
            aria-label={t('attendees.checkInName', { name })}
            variant="tinted"
            size="small"
            onPress={() => onCheckIn(attendee)}
          />
        )}
      </ContentCard>
    );
  },
);

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacingScale.md,
    padding: spacingScale.md,
    marginBottom: spacingScale.sm,
  },
  texts: {
    flex: 1,
    minWidth: 80,
    alignItems: 'flex-start',
    gap: spacingScale.xxs,
  },
  fullWidth: { minWidth: '100%' },
});
