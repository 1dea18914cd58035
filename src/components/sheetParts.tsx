import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { cornerRadii } from '../theme/cornerRadii';
import { createThemedStyles } from '../theme/createThemedStyles';
import { spacingScale } from '../theme/spacingScale';

// The library's default parts are exposed as sliders with English labels.

export function SheetContainer({ children }: PropsWithChildren) {
  const styles = useStyles();
  return (
    <View
      accessibilityViewIsModal
      style={[StyleSheet.absoluteFill, styles.container]}
    >
      {children}
    </View>
  );
}

export function SheetBackdrop({
  style,
  ...backdropProps
}: BottomSheetBackdropProps) {
  const styles = useStyles();
  return (
    <BottomSheetBackdrop
      {...backdropProps}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={1}
      style={[style, styles.backdrop]}
    />
  );
}

export function SheetBackground({ style }: BottomSheetBackgroundProps) {
  const styles = useStyles();
  return <View style={[style, styles.background]} />;
}

export function SheetHandle() {
  const styles = useStyles();
  return (
    <View style={styles.handle}>
      <View style={styles.handleIndicator} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: { pointerEvents: 'box-none' },
  backdrop: { backgroundColor: colors.scrim },
  background: {
    borderTopStartRadius: cornerRadii.xl,
    borderTopEndRadius: cornerRadii.xl,
    backgroundColor: colors.card,
    pointerEvents: 'none',
  },
  handle: {
    alignItems: 'center',
    paddingTop: spacingScale.sm,
    paddingBottom: spacingScale.xs,
  },
  handleIndicator: {
    width: 40,
    height: 4,
    borderRadius: cornerRadii.full,
    backgroundColor: colors.controlBorder,
  },
}));
