import type { Tone } from '@damla/common/palette';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';
import { controlSizes } from '../theme/controlSizes';
import { cornerRadii } from '../theme/cornerRadii';
import { spacingScale } from '../theme/spacingScale';
import { useIsLargeText } from '../theme/useIsLargeText';
import { useIsNarrowLayout } from '../theme/useIsNarrowLayout';
import { useTheme } from '../theme/useTheme';
import { TextLink, type TextLinkProps } from './TextLink';
import { ThemedIcon, type IconComponent } from './ThemedIcon';
import { ThemedText } from './ThemedText';
import { TONE_ICONS } from './toneIcons';
import { useAnnouncement } from './useAnnouncement';

interface NoticeBannerProps {
  title?: string;
  message?: string;
  tone?: Tone | 'inverse';
  icon?: IconComponent;
  action?: TextLinkProps;
}

export function NoticeBanner({
  title,
  message,
  tone = 'brand',
  icon,
  action,
}: NoticeBannerProps) {
  const { colors, tones } = useTheme();
  const isLargeText = useIsLargeText();
  const isNarrow = useIsNarrowLayout();
  const isInverse = tone === 'inverse';
  const color = isInverse ? 'onInverse' : tone;
  const backgroundColor = isInverse ? colors.inverse : tones[tone].tint;
  useAnnouncement(
    tone === 'danger' || isInverse ? (title ?? message) : undefined,
  );

  const link = action && (
    <TextLink
      variant="labelStrong"
      color={color}
      // Beneath the texts, a bare label would read as a second title.
      trailingIcon={isNarrow ? ChevronRight : undefined}
      style={isNarrow ? styles.stackedAction : styles.rowAction}
      {...action}
    />
  );

  return (
    <View
      role={tone === 'danger' ? 'alert' : 'status'}
      style={[styles.banner, !isLargeText && styles.row, { backgroundColor }]}
    >
      <View style={isLargeText && styles.stackedIcon}>
        <ThemedIcon
          icon={icon ?? TONE_ICONS[isInverse ? 'neutral' : tone]}
          color={color}
        />
      </View>
      <View style={[styles.texts, !isLargeText && styles.rowTexts]}>
        {title ? (
          <ThemedText variant="labelStrong" color={color}>
            {title}
          </ThemedText>
        ) : null}
        {message ? (
          <ThemedText
            variant={title && action ? 'caption' : 'body'}
            color={color}
          >
            {message}
          </ThemedText>
        ) : null}
        {isNarrow && link}
      </View>
      {!isNarrow && link}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: controlSizes.touchTarget,
    paddingHorizontal: spacingScale.lg,
    borderRadius: cornerRadii.lg,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacingScale.md },
  stackedIcon: { alignSelf: 'flex-start', paddingTop: spacingScale.lg },
  texts: { paddingVertical: spacingScale.md, gap: spacingScale.xxs },
  rowTexts: { flex: 1 },
  rowAction: { maxWidth: '40%' },
  // The touch target extends into the padding.
  stackedAction: {
    alignSelf: 'flex-start',
    justifyContent: 'flex-start',
    marginTop: -spacingScale.sm,
    marginBottom: -spacingScale.sm,
  },
});
