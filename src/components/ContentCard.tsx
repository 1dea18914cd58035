import { View, type ViewProps } from 'react-native';
import { cornerRadii } from '../theme/cornerRadii';
import { createThemedStyles } from '../theme/createThemedStyles';
import { shadowStyles } from '../theme/shadowStyles';
import { spacingScale } from '../theme/spacingScale';
import { PressableSurface } from './PressableSurface';

export interface ContentCardProps extends ViewProps {
  variant?: 'outlined' | 'raised';
  /** When false, the content reaches the edges and is clipped to the corners. */
  isPadded?: boolean;
  /** Makes the card one button, which must not contain other controls. */
  onPress?: () => void;
  disabled?: boolean;
}

export function ContentCard({
  variant = 'outlined',
  isPadded = true,
  onPress,
  disabled,
  style,
  ...viewProps
}: ContentCardProps) {
  const styles = useStyles();
  const cardStyle = [
    styles.card,
    styles[variant],
    isPadded ? styles.padded : styles.clipped,
    style,
  ];

  return onPress ? (
    <PressableSurface
      {...viewProps}
      disabled={disabled}
      onPress={onPress}
      style={cardStyle}
    />
  ) : (
    <View {...viewProps} style={cardStyle} />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { borderRadius: cornerRadii.lg, backgroundColor: colors.card },
  outlined: { borderWidth: 1, borderColor: colors.border },
  raised: { ...shadowStyles.raised },
  padded: { padding: spacingScale.lg },
  clipped: { overflow: 'hidden' },
}));
