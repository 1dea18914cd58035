import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet } from 'react-native';
import { controlSizes } from '../theme/controlSizes';
import { spacingScale } from '../theme/spacingScale';
import { useIsNarrowLayout } from '../theme/useIsNarrowLayout';
import { InfoRow, type InfoRowProps } from './InfoRow';
import { PressableSurface } from './PressableSurface';
import { ThemedIcon } from './ThemedIcon';
import { ThemedText } from './ThemedText';
import {
  useDisabledReason,
  type DisabledReasonProps,
} from './useDisabledReason';

interface ListRowProps extends InfoRowProps, DisabledReasonProps {
  /** The current value of a setting, displayed before the chevron. */
  value?: string;
  /** Makes the row one button, so `trailing` must not be a control. */
  onPress?: () => void;
  isDestructive?: boolean;
  /** False for a row that acts at once, instead of opening something. */
  hasChevron?: boolean;
}

/** A padded `InfoRow` for `GroupedCard`. `trailing` replaces the chevron. */
export function ListRow({
  value,
  onPress,
  isDestructive = false,
  hasChevron = Boolean(onPress) && !isDestructive,
  disabledReason,
  requiresNetwork,
  subtitle,
  trailing,
  action,
  style,
  ...rowProps
}: ListRowProps) {
  const reason = useDisabledReason({ disabledReason, requiresNetwork });
  const isNarrow = useIsNarrowLayout();
  const row = (
    <InfoRow
      {...rowProps}
      {...(isDestructive && { tone: 'danger', titleColor: 'danger' })}
      {...(Boolean(reason) && { tone: 'neutral', titleColor: 'caption' })}
      subtitle={reason ?? subtitle}
      style={[styles.row, isNarrow && styles.narrowRow, style]}
      action={
        value ? (
          <ThemedText
            color="secondary"
            style={isNarrow ? styles.stackedValue : styles.value}
          >
            {value}
          </ThemedText>
        ) : (
          action
        )
      }
      trailing={
        trailing ??
        (hasChevron && !reason && (
          <ThemedIcon icon={ChevronRight} color="caption" />
        ))
      }
    />
  );

  return onPress ? (
    <PressableSurface disabled={Boolean(reason)} onPress={() => onPress()}>
      {row}
    </PressableSurface>
  ) : (
    row
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: controlSizes.height,
    paddingHorizontal: spacingScale.lg,
    paddingVertical: 10,
  },
  narrowRow: { gap: spacingScale.sm, paddingHorizontal: spacingScale.md },
  value: { maxWidth: '40%' },
  stackedValue: { flex: 1 },
});
