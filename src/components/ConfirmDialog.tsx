import type { Tone } from '@damla/common/palette';
import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Modal, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { cornerRadii } from '../theme/cornerRadii';
import { createThemedStyles } from '../theme/createThemedStyles';
import { shadowStyles } from '../theme/shadowStyles';
import { spacingScale } from '../theme/spacingScale';
import { useTheme } from '../theme/useTheme';
import { ActionButton } from './ActionButton';
import { CenteredHeading } from './CenteredHeading';
import { NoticeBanner } from './NoticeBanner';
import { SuccessEmblem } from './SuccessEmblem';
import type { IconComponent } from './ThemedIcon';
import { TONE_ICONS } from './toneIcons';

interface ConfirmDialogProps {
  isOpen: boolean;
  title: string;
  message: string;
  icon?: IconComponent;
  tone?: Tone;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => void;
  onCancel: () => void;
  /** Blocks both actions while the confirmed request is pending. */
  isLoading?: boolean;
  requiresNetwork?: boolean;
  /** A toast would be covered by the dialog, so a failure is displayed here. */
  error?: string;
}

export function ConfirmDialog({
  isOpen,
  title,
  message,
  tone = 'brand',
  icon = TONE_ICONS[tone],
  confirmLabel,
  cancelLabel,
  onConfirm,
  onCancel,
  isLoading = false,
  requiresNetwork,
  error,
}: ConfirmDialogProps) {
  const { t } = useTranslation('components');
  const { isReducedMotion } = useTheme();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  // A native modal would cover a screen that a notification opens.
  const isScreenFocused = useIsFocused();

  function handleRequestClose() {
    if (!isLoading) {
      onCancel();
    }
  }

  return (
    <Modal
      aria-label={title}
      visible={isOpen && isScreenFocused}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={isReducedMotion ? 'none' : 'fade'}
      onRequestClose={handleRequestClose}
    >
      <View
        style={[
          styles.scrim,
          { paddingTop: insets.top, paddingBottom: insets.bottom },
        ]}
      >
        <ScrollView
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.scrollContent}
        >
          <View
            onAccessibilityEscape={handleRequestClose}
            style={styles.dialog}
          >
            <SuccessEmblem icon={icon} tone={tone} size={96} />
            <CenteredHeading title={title} message={message} />
            {error ? <NoticeBanner tone="danger" message={error} /> : null}
            <View style={styles.group}>
              <ActionButton
                label={confirmLabel}
                tone={tone === 'danger' ? 'danger' : 'brand'}
                isLoading={isLoading}
                requiresNetwork={requiresNetwork}
                onPress={onConfirm}
              />
              <ActionButton
                label={cancelLabel ?? t('cancel')}
                variant="ghost"
                tone="neutral"
                isDisabled={isLoading}
                onPress={onCancel}
              />
            </View>
          </View>
        </ScrollView>
      </View>
    </Modal>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  scrollContent: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacingScale.xl,
  },
  dialog: {
    width: '100%',
    maxWidth: 360,
    gap: spacingScale.lg,
    padding: spacingScale.xl,
    paddingBottom: spacingScale.md,
    borderRadius: cornerRadii.xl,
    backgroundColor: colors.card,
    ...shadowStyles.floating,
  },
  group: { gap: spacingScale.sm },
}));
