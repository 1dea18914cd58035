import { View, type StyleProp, type ViewStyle } from 'react-native';
import { createThemedStyles } from '../theme/createThemedStyles';

interface SeparatorProps {
  orientation?: 'horizontal' | 'vertical';
  style?: StyleProp<ViewStyle>;
}

export function Separator({
  orientation = 'horizontal',
  style,
}: SeparatorProps) {
  const styles = useStyles();
  return <View style={[styles.line, styles[orientation], style]} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  line: { alignSelf: 'stretch', backgroundColor: colors.border },
  horizontal: { height: 1 },
  vertical: { width: 1 },
}));
