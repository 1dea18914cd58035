import { StyleSheet, View } from 'react-native';
import { spacingScale } from '../theme/spacingScale';
import { useIsLargeText } from '../theme/useIsLargeText';
import { InlineIcon } from './InlineIcon';
import type { IconComponent } from './ThemedIcon';
import { ThemedText } from './ThemedText';

/** One of a card's details, such as its date or address. */
export function IconCaption({
  icon,
  text,
}: {
  icon: IconComponent;
  text: string;
}) {
  const isLargeText = useIsLargeText();

  return (
    <View style={styles.row}>
      <InlineIcon icon={icon} size={14} color="caption" />
      <ThemedText
        variant="caption"
        color="caption"
        numberOfLines={isLargeText ? undefined : 2}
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
