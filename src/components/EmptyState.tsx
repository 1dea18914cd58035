import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacingScale } from '../theme/spacingScale';
import { ActionButton, type ActionButtonProps } from './ActionButton';
import { ThemedText } from './ThemedText';
import { useAnnouncement } from './useAnnouncement';

interface EmptyStateProps {
  illustration: ReactNode;
  title: string;
  message: string;
  action?: ActionButtonProps;
}

export function EmptyState({
  illustration,
  title,
  message,
  action,
}: EmptyStateProps) {
  useAnnouncement(title);

  return (
    <View style={styles.container}>
      {illustration}
      <ThemedText role="heading" variant="heading" isCentered>
        {title}
      </ThemedText>
      <ThemedText color="secondary" isCentered style={styles.message}>
        {message}
      </ThemedText>
      {action && (
        <ActionButton size="small" style={styles.action} {...action} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    gap: spacingScale.md,
    paddingVertical: spacingScale.md,
  },
  message: { width: '100%', maxWidth: 320 },
  action: { marginTop: spacingScale.xs, minWidth: 128, maxWidth: '100%' },
});
