import { LETTERS_BY_DIRECTION } from '@damla/common/textDirection';
import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { controlSizes } from '../theme/controlSizes';
import { spacingScale } from '../theme/spacingScale';
import { MAX_HEADER_FONT_SCALE } from '../theme/textStyles';
import { useIsNarrowLayout } from '../theme/useIsNarrowLayout';
import { IconButton, type IconButtonVariant } from './IconButton';
import { ThemedText } from './ThemedText';

export interface NavigationBarProps {
  title?: string;
  navigationButton?: 'back' | 'close' | 'none';
  /** Defaults to `navigation.goBack`. */
  onBack?: () => void;
  actions?: ReactNode;
  buttonVariant?: IconButtonVariant;
}

export function NavigationBar({
  title,
  navigationButton = 'back',
  onBack,
  actions,
  buttonVariant = 'plain',
}: NavigationBarProps) {
  const { t } = useTranslation('components');
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const isFloating = buttonVariant === 'floating';
  const isNarrow = useIsNarrowLayout();
  // A text action is wider than the spacer opposite it, and would push the title off centre.
  const sideStyle = [
    styles.side,
    navigationButton === 'none' && !isNarrow && styles.equalSide,
  ];

  return (
    <View
      style={[
        styles.bar,
        isFloating && styles.floatingBar,
        { marginTop: insets.top },
      ]}
    >
      <View style={sideStyle}>
        {navigationButton === 'none' ? (
          <View style={styles.spacer} />
        ) : (
          <IconButton
            icon={navigationButton === 'back' ? ChevronLeft : X}
            label={t(navigationButton)}
            variant={buttonVariant}
            onPress={() => (onBack ? onBack() : navigation.goBack())}
          />
        )}
      </View>
      {title ? (
        <ThemedText
          role="heading"
          variant="subheading"
          isCentered
          numberOfLines={isFloating ? 1 : 2}
          maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
          style={[
            styles.title,
            !LETTERS_BY_DIRECTION.rtl.test(title) && styles.leftToRightTitle,
          ]}
        >
          {title}
        </ThemedText>
      ) : null}
      <View
        style={[
          sideStyle,
          styles.actions,
          isFloating && styles.floatingActions,
        ]}
      >
        {actions || <View style={styles.spacer} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: controlSizes.height,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacingScale.sm,
    paddingHorizontal: spacingScale.md,
    pointerEvents: 'box-none',
  },
  floatingBar: { paddingHorizontal: spacingScale.lg },
  // Takes the width of a missing button, so that the title stays centred.
  spacer: { width: controlSizes.touchTarget },
  side: { flexGrow: 1, flexDirection: 'row', alignItems: 'center' },
  equalSide: { flexBasis: 0 },
  title: { flexShrink: 1 },
  // In a right-to-left layout, the ellipsis would otherwise replace the title's first words.
  leftToRightTitle: { writingDirection: 'ltr' },
  actions: { justifyContent: 'flex-end' },
  floatingActions: { gap: spacingScale.sm },
});
