import type { Tone } from '@damla/common/palette';
import { StyleSheet, View } from 'react-native';
import { controlSizes } from '../theme/controlSizes';
import { cornerRadii } from '../theme/cornerRadii';
import { spacingScale } from '../theme/spacingScale';
import { useIsLargeText } from '../theme/useIsLargeText';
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
  const isStacked = useIsLargeText();
  const isInverse = tone === 'inverse';
  const color = isInverse ? 'onInverse' : tone;
  const backgroundColor = isInverse ? colors.inverse : tones[tone].tint;
  useAnnouncement(
    tone === 'danger' || isInverse ? (title ?? message) : undefined,
  );

  return (
    <View
      role={tone === 'danger' ? 'alert' : 'status'}
      style={[
        styles.banner,
        isStacked ? styles.column : styles.row,
        { backgroundColor },
      ]}
    >
      <ThemedIcon
        icon={icon ?? TONE_ICONS[isInverse ? 'neutral' : tone]}
        color={color}
      />
      <View style={[styles.texts, !isStacked && styles.rowTexts]}>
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
      </View>
      {action && (
        <TextLink
          variant="labelStrong"
          color={color}
          style={!isStacked && styles.rowAction}
          {...action}
        />
      )}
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
  column: { alignItems: 'flex-start', paddingTop: spacingScale.lg },
  texts: { paddingVertical: spacingScale.md, gap: spacingScale.xxs },
  rowTexts: { flex: 1 },
  rowAction: { maxWidth: '35%' },
});
