import { StyleSheet, View } from 'react-native';
import { spacingScale } from '../theme/spacingScale';
import { type IconComponent, ThemedIcon } from './ThemedIcon';
import { ThemedText } from './ThemedText';

/** One line of a card's details, such as its date or address. */
export function IconCaption({
  icon,
  text,
}: {
  icon: IconComponent;
  text: string;
}) {
  return (
    <View style={styles.row}>
      <ThemedIcon icon={icon} size={14} color="caption" />
      <ThemedText
        variant="caption"
        color="caption"
        numberOfLines={1}
        style={styles.text}
      >
        {text}
      </ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacingScale.xs,
  },
  text: { flexShrink: 1 },
});
