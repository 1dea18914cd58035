import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacingScale } from '../theme/spacingScale';
import { InlineIcon } from './InlineIcon';
import { ThemedText } from './ThemedText';
import { useAnnouncement } from './useAnnouncement';

export interface FieldTexts {
  label: string;
  hint?: string;
  /** Replaces `hint`, and is announced to screen readers. */
  error?: string;
}

interface FieldLayoutProps extends FieldTexts, PropsWithChildren {
  counter?: string;
}

/** The label above a form control, and the hint, error and counter below it. */
export function FieldLayout({
  label,
  hint,
  error,
  counter,
  children,
}: FieldLayoutProps) {
  useAnnouncement(error);
  const message = error || hint;

  return (
    <View style={styles.field}>
      <ThemedText variant="label">{label}</ThemedText>
      {children}
      {message || counter ? (
        <View style={styles.footer}>
          {error ? <InlineIcon icon={CircleAlert} color="danger" /> : null}
          <ThemedText
            role={error ? 'alert' : undefined}
            variant="caption"
            color={error ? 'danger' : 'caption'}
            style={styles.message}
          >
            {message}
          </ThemedText>
          {counter ? (
            <ThemedText
              variant="caption"
              color="caption"
              isLeftToRight
              style={styles.counter}
            >
              {counter}
            </ThemedText>
          ) : null}
        </View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacingScale.sm },
  footer: { flexDirection: 'row', gap: spacingScale.xs },
  message: { flex: 1 },
  counter: { marginStart: spacingScale.lg },
});
