import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { cornerRadii } from '../theme/cornerRadii';
import { createThemedStyles } from '../theme/createThemedStyles';
import { spacingScale } from '../theme/spacingScale';
import { ThemedIcon } from './ThemedIcon';
import { ThemedText } from './ThemedText';

export interface StatusStepProps {
  title: string;
  subtitle?: string;
  status: 'completed' | 'current' | 'upcoming' | 'failed';
}

export function StatusStep({
  title,
  subtitle,
  status,
  isLast,
}: StatusStepProps & { isLast: boolean }) {
  const { t } = useTranslation('components');
  const styles = useStyles();

  return (
    <View accessible role="listitem" style={styles.step}>
      <View style={styles.track}>
        <View
          role="img"
          aria-label={t(`step.${status}`)}
          style={[styles.marker, styles[status]]}
        >
          {status === 'completed' && (
            <ThemedIcon icon={Check} size={14} strokeWidth={3} color="onFill" />
          )}
          {status === 'failed' && (
            <ThemedIcon icon={X} size={14} strokeWidth={3} color="onFill" />
          )}
          {status === 'current' && <View style={styles.currentDot} />}
        </View>
        {!isLast && (
          <View
            style={[
              styles.connector,
              status === 'completed' && styles.completed,
            ]}
          />
        )}
      </View>
      <View style={[styles.texts, !isLast && styles.spacedTexts]}>
        <ThemedText
          variant={status === 'current' ? 'labelStrong' : 'label'}
          color={status === 'upcoming' ? 'caption' : 'text'}
        >
          {title}
        </ThemedText>
        {subtitle ? (
          <ThemedText variant="caption" color="caption">
            {subtitle}
          </ThemedText>
        ) : null}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, tones }) => ({
  step: { flexDirection: 'row', gap: spacingScale.md },
  track: { alignItems: 'center' },
  marker: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: cornerRadii.full,
  },
  completed: { backgroundColor: tones.success.accent },
  current: {
    borderWidth: 2,
    borderColor: tones.brand.accent,
    backgroundColor: tones.brand.tint,
  },
  upcoming: { borderWidth: 2, borderColor: colors.controlBorder },
  failed: { backgroundColor: tones.neutral.fill },
  currentDot: {
    width: 10,
    height: 10,
    borderRadius: cornerRadii.full,
    backgroundColor: tones.brand.accent,
  },
  connector: {
    flex: 1,
    width: 2,
    marginVertical: spacingScale.xs,
    borderRadius: cornerRadii.full,
    backgroundColor: colors.border,
  },
  texts: { flex: 1, paddingTop: spacingScale.xxs },
  spacedTexts: { paddingBottom: spacingScale.gutter },
}));
