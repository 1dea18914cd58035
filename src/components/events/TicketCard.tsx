import { formatTicketCode } from '@damla/common/ticketCodes';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Line } from 'react-native-svg';
import type { EventResponse, RegistrationSummary } from '../../api/generated';
import { useCurrentUser } from '../../auth/useCurrentUser';
import { cornerRadii } from '../../theme/cornerRadii';
import { spacingScale } from '../../theme/spacingScale';
import { useIsLargeText } from '../../theme/useIsLargeText';
import { useIsNarrowLayout } from '../../theme/useIsNarrowLayout';
import { useTheme } from '../../theme/useTheme';
import { QrCode } from '../QrCode';
import { ThemedText } from '../ThemedText';
import { useTicketTiming } from './useTicketTiming';

const QR_CODE_SIZE = 184;
const NOTCH_RADIUS = 12;

interface TicketCardProps {
  event: EventResponse;
  registration: RegistrationSummary;
  /** The colour behind the card, which its notches show. */
  background?: 'page' | 'card';
}

export function TicketCard({
  event,
  registration,
  background = 'page',
}: TicketCardProps) {
  const { t } = useTranslation('events');
  const { colors, tones } = useTheme();
  const { displayName } = useCurrentUser();
  const isStacked = useIsLargeText();
  const timing = useTicketTiming(event, registration);
  const { fill } = registration.checkedInAt ? tones.success : tones.brand;

  return (
    <View style={[styles.card, { backgroundColor: fill }]}>
      <View style={[styles.header, !isStacked && styles.headerRow]}>
        <TicketField
          label={t(
            registration.isVolunteer ? 'ticket.volunteerTitle' : 'ticket.title',
          )}
          value={displayName}
        />
        <TicketField {...timing} isTrailing={!isStacked} />
      </View>
      <Svg aria-hidden width="100%" height={2 * NOTCH_RADIUS}>
        <Line
          x2="100%"
          y1="50%"
          y2="50%"
          stroke={colors.onFill}
          strokeOpacity={0.4}
          strokeWidth={1.5}
          strokeDasharray="6 5"
        />
        <Circle cx={0} cy="50%" r={NOTCH_RADIUS} fill={colors[background]} />
        <Circle cx="100%" cy="50%" r={NOTCH_RADIUS} fill={colors[background]} />
      </Svg>
      <View style={styles.stub}>
        <QrCode
          value={registration.ticketCode}
          size={QR_CODE_SIZE}
          label={t('ticket.qrLabel')}
        />
        <ThemedText
          selectable
          variant="labelStrong"
          color="onFill"
          isCentered
          isLeftToRight
          style={styles.code}
        >
          {formatTicketCode(registration.ticketCode)}
        </ThemedText>
      </View>
    </View>
  );
}

interface TicketFieldProps {
  label: string;
  value: string;
  isTrailing?: boolean;
}

function TicketField({ label, value, isTrailing }: TicketFieldProps) {
  const isNarrow = useIsNarrowLayout();

  return (
    <View
      accessible
      style={[
        styles.field,
        isTrailing ? styles.trailingField : !isNarrow && styles.leadingField,
      ]}
    >
      <ThemedText variant="caption" color="onFill">
        {label}
      </ThemedText>
      <ThemedText variant="subheading" color="onFill">
        {value}
      </ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacingScale.xs,
    paddingVertical: spacingScale.lg,
    borderRadius: cornerRadii.xl,
  },
  header: { gap: spacingScale.sm, paddingHorizontal: spacingScale.gutter },
  headerRow: { flexDirection: 'row', flexWrap: 'wrap' },
  field: { maxWidth: '100%', gap: spacingScale.xxs },
  // A long name wraps beside the time instead of pushing it to the next line.
  leadingField: { maxWidth: '56%' },
  trailingField: { flexGrow: 1, alignItems: 'flex-end' },
  stub: {
    alignItems: 'center',
    gap: spacingScale.md,
    paddingTop: spacingScale.xs,
  },
  code: { letterSpacing: 2 },
});
