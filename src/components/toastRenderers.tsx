import { View } from 'react-native';
import type {
  ToastConfig,
  ToastConfigParams,
} from 'react-native-toast-message';
import { cornerRadii } from '../theme/cornerRadii';
import { createThemedStyles } from '../theme/createThemedStyles';
import { shadowStyles } from '../theme/shadowStyles';
import { spacingScale } from '../theme/spacingScale';
import { useTheme } from '../theme/useTheme';
import { IconDisc } from './IconDisc';
import { InfoRow } from './InfoRow';
import type { ToastContent } from './showToast';
import { TONE_ICONS } from './toneIcons';

export const toastRenderers: ToastConfig = {
  message: ({ props, isVisible }: ToastConfigParams<ToastContent>) => (
    <ToastCard {...props} isVisible={isVisible} />
  ),
  // The library renders this default type off screen until the first toast.
  success: () => null,
};

function ToastCard({
  title,
  message,
  tone = 'success',
  isVisible,
}: ToastContent & { isVisible: boolean }) {
  const { tones } = useTheme();
  const styles = useStyles();

  return (
    <View role="status" aria-hidden={!isVisible} style={styles.toast}>
      <View style={[styles.edge, { backgroundColor: tones[tone].accent }]} />
      <InfoRow
        leading={
          <IconDisc
            icon={TONE_ICONS[tone]}
            tone={tone}
            size={36}
            shape="circle"
          />
        }
        title={title ?? message}
        subtitle={title && message}
        subtitleColor="secondary"
        style={styles.content}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, colorScheme }) => ({
  toast: {
    width: '90%',
    maxWidth: 420,
    flexDirection: 'row',
    overflow: 'hidden',
    // The controls beneath a toast stay usable.
    pointerEvents: 'none',
    borderRadius: cornerRadii.lg,
    backgroundColor: colorScheme === 'dark' ? colors.muted : colors.card,
    ...shadowStyles.floating,
  },
  edge: { width: 5 },
  content: { flex: 1, padding: spacingScale.md },
}));
