import { View, type ViewProps } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { createThemedStyles } from '../theme/createThemedStyles';
import { spacingScale } from '../theme/spacingScale';
import { useBottomPadding } from './useBottomPadding';

/** Stays above the home indicator, and above the keyboard while it is open. */
export function BottomActionBar({ style, ...viewProps }: ViewProps) {
  const styles = useStyles();
  const paddingBottom = useBottomPadding();

  return (
    <KeyboardStickyView offset={{ opened: paddingBottom - spacingScale.md }}>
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
