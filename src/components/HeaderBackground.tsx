import { StyleSheet, View, type ViewProps } from 'react-native';
import { cornerRadii } from '../theme/cornerRadii';
import { createThemedStyles } from '../theme/createThemedStyles';

export type HeaderTone = 'brand' | 'danger';

/** The coloured surface of a tab header, with its two rings. */
export function HeaderBackground({
  tone,
  style,
  children,
}: ViewProps & { tone: HeaderTone }) {
  const styles = useStyles();

  return (
    <View style={[styles.clipped, styles[tone], style]}>
      <View style={[StyleSheet.absoluteFill, styles.clipped]}>
        <View style={styles.outerRing}>
          <View style={styles.innerDisc} />
        </View>
      </View>
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  clipped: { overflow: 'hidden' },
  brand: { backgroundColor: colors.header },
  danger: { backgroundColor: colors.headerDanger },
  outerRing: {
    position: 'absolute',
    top: -72,
    end: -90,
    width: 272,
    height: 272,
    borderRadius: cornerRadii.full,
    borderWidth: 38,
    borderColor: colors.onFill,
    opacity: 0.06,
  },
  innerDisc: {
    flex: 1,
    borderRadius: cornerRadii.full,
    backgroundColor: colors.onFill,
    opacity: 0.7,
  },
}));
