import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ContentCard } from '../../../components/ContentCard';
import { Separator } from '../../../components/Separator';
import { ThemedText } from '../../../components/ThemedText';
import { cornerRadii } from '../../../theme/cornerRadii';
import { spacingScale } from '../../../theme/spacingScale';

interface RecapPageProps extends PropsWithChildren {
  title: string;
  footer?: ReactNode;
}

export function RecapPage({ title, footer, children }: RecapPageProps) {
  return (
    <ContentCard style={styles.card}>
      <ThemedText role="heading" variant="title">
        {title}
      </ThemedText>
      <View style={styles.body}>{children}</View>
      {footer ? <Separator /> : null}
      {footer}
    </ContentCard>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    gap: spacingScale.md,
    padding: spacingScale.gutter,
    borderRadius: cornerRadii.xl,
  },
  body: { flexGrow: 1, justifyContent: 'center', gap: spacingScale.lg },
});
