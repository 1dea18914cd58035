import { View, type ViewProps } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { createThemedStyles } from '../theme/createThemedStyles';
import { spacingScale } from '../theme/spacingScale';
import { useBottomPadding } from './useBottomPadding';

interface BottomActionBarProps extends ViewProps {
  /** False lets the keyboard cover the bar. */
  isSticky?: boolean;
}

/** Stays above the home indicator, and above the keyboard while it is open. */
export function BottomActionBar({
  isSticky = true,
  style,
  ...viewProps
}: BottomActionBarProps) {
  const styles = useStyles();
  const paddingBottom = useBottomPadding();

  return (
    <KeyboardStickyView
      enabled={isSticky}
      offset={{ opened: paddingBottom - spacingScale.md }}
    >
      <View {...viewProps} style={[styles.bar, { paddingBottom }, style]} />
    </KeyboardStickyView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: {
    gap: spacingScale.sm,
    paddingTop: spacingScale.md,
    paddingHorizontal: spacingScale.gutter,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.card,
  },
}));
