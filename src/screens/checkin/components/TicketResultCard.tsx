import Undo2 from 'lucide-react-native/icons/undo-2';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { CheckinAttendee } from '../../../api/generated';
import { IconButton } from '../../../components/IconButton';
import { ThemedIcon } from '../../../components/ThemedIcon';
import { ThemedText } from '../../../components/ThemedText';
import { TONE_ICONS } from '../../../components/toneIcons';
import type { TicketResult } from '../../../sync/checkin/ticketScans';
import { cornerRadii } from '../../../theme/cornerRadii';
import { spacingScale } from '../../../theme/spacingScale';
import { useIsLargeText } from '../../../theme/useIsLargeText';
import { useTheme } from '../../../theme/useTheme';
import { useCheckinLabel } from '../hooks/useCheckinLabel';
import { getResultTone } from '../resultTone';

interface TicketResultCardProps {
  result: TicketResult;
  timeZone: string;
  onUndo: (attendee: CheckinAttendee) => void;
}

export function TicketResultCard({
  result,
  timeZone,
  onUndo,
}: TicketResultCardProps) {
  const { t } = useTranslation(['staff', 'common']);
  const { tones } = useTheme();
  const isLargeText = useIsLargeText();
  const { status, attendee } = result;
  const tone = getResultTone(result);
  const checkinLabel = useCheckinLabel(attendee, timeZone);
  const detail =
    attendee && status === 'not_registered'
      ? t(`common:registrationStatuses.${attendee.status}`)
      : t(`results.${status}.message`, {
          checkin: checkinLabel,
          defaultValue: '',
        });

  return (
    <View style={[styles.card, { backgroundColor: tones[tone].fill }]}>
      {!isLargeText && (
        <ThemedIcon icon={TONE_ICONS[tone]} size={40} color="onFill" />
      )}
      <View accessible style={styles.texts}>
        <ThemedText variant="heading" color="onFill">
          {t(`results.${status}.title`)}
        </ThemedText>
        {attendee && (
          <ThemedText variant="bodyLarge" color="onFill">
            {attendee.displayName}
          </ThemedText>
        )}
        {detail ? <ThemedText color="onFill">{detail}</ThemedText> : null}
      </View>
      {attendee && status === 'checked_in' && (
        <IconButton
          icon={Undo2}
          label={t('undo.action')}
          variant="header"
          onPress={() => onUndo(attendee)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    minHeight: 104,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacingScale.md,
    padding: spacingScale.lg,
    borderRadius: cornerRadii.lg,
  },
  texts: { flex: 1 },
});
