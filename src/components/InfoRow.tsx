import type { Tone } from '@damla/common/palette';
import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { spacingScale } from '../theme/spacingScale';
import type { ForegroundColor } from '../theme/theme';
import { useIsLargeText } from '../theme/useIsLargeText';
import { useIsNarrowLayout } from '../theme/useIsNarrowLayout';
import { IconDisc } from './IconDisc';
import type { IconComponent } from './ThemedIcon';
import { ThemedText } from './ThemedText';

export interface InfoRowProps {
  /** A string, or nested `ThemedText`. */
  title: ReactNode;
  subtitle?: string;
  titleColor?: ForegroundColor;
  subtitleColor?: ForegroundColor;
  /** Omitted with large text, which needs its width. */
  icon?: IconComponent;
  /** The tone of the `icon` disc. */
  tone?: Tone;
  isOnTint?: boolean;
  /** An alternative to `icon`, such as a `Monogram`. */
  leading?: ReactNode;
  trailing?: ReactNode;
  /** A link, a button or a value: beside the texts, or beneath them in a narrow layout. */
  action?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function InfoRow({
  title,
  subtitle,
  titleColor,
  subtitleColor = 'caption',
  icon,
  tone,
  isOnTint,
  leading,
  trailing,
  action,
  style,
}: InfoRowProps) {
  const isLargeText = useIsLargeText();
  const isNarrow = useIsNarrowLayout();

  return (
    <View style={[styles.row, style]}>
      {icon
        ? !isLargeText && (
            <IconDisc icon={icon} tone={tone} isOnTint={isOnTint} />
          )
        : leading}
      <View style={styles.texts}>
        <ThemedText variant="label" color={titleColor}>
          {title}
        </ThemedText>
        {subtitle ? (
          <ThemedText variant="caption" color={subtitleColor}>
            {subtitle}
          </ThemedText>
        ) : null}
        {isNarrow && action ? <View style={styles.row}>{action}</View> : null}
      </View>
      {!isNarrow && action}
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacingScale.md },
  texts: { flex: 1 },
});
