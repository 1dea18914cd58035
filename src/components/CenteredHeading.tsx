import { StyleSheet, View } from 'react-native';
import { ThemedText } from './ThemedText';
import { spacingScale } from '../theme/spacingScale';

export function CenteredHeading({
  title,
  message,
}: {
  title: string;
  message: string;
}) {
  return (
    <View style={styles.texts}>
      <ThemedText role="heading" variant="heading" isCentered>
        {title}
      </ThemedText>
      <ThemedText color="secondary" isCentered>
        {message}
      </ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({ texts: { gap: spacingScale.sm } });
