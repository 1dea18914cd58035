import { StyleSheet, View } from 'react-native';
import { spacingScale } from '../theme/spacingScale';
import { TextLink, type TextLinkProps } from './TextLink';
import { ThemedText } from './ThemedText';

interface SectionHeaderProps {
  title: string;
  action?: TextLinkProps;
}

export function SectionHeader({ title, action }: SectionHeaderProps) {
  return (
    <View style={[styles.header, action && styles.headerWithAction]}>
      <ThemedText role="heading" variant="heading" style={styles.title}>
        {title}
      </ThemedText>
      {action && <TextLink {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacingScale.md,
    // Nearer to its own content than to the section above.
    top: spacingScale.xs,
  },
  // Offsets the action's touch target, so both forms take the same height.
  headerWithAction: { marginVertical: -9, zIndex: 1 },
  title: { flexShrink: 1 },
});
