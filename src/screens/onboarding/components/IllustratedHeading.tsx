import type { ComponentType } from 'react';
import { StyleSheet, View } from 'react-native';
import { ThemedText } from '../../../components/ThemedText';
import { spacingScale } from '../../../theme/spacingScale';
import { useIsCompactHeading } from '../../../theme/useIsCompactHeading';

const ILLUSTRATION_WIDTHS = {
  regular: { compact: 110, full: 190 },
  large: { compact: 200, full: 320 },
};

export interface IllustratedHeadingProps {
  illustration?: ComponentType<{ width: number }>;
  /** `large` is for a screen without fields. */
  illustrationSize?: keyof typeof ILLUSTRATION_WIDTHS;
  title: string;
  description: string;
}

export function IllustratedHeading({
  illustration: Illustration,
  illustrationSize = 'regular',
  title,
  description,
}: IllustratedHeadingProps) {
  const isCompact = useIsCompactHeading();
  const widths = ILLUSTRATION_WIDTHS[illustrationSize];

  return (
    <View style={styles.heading}>
      {Illustration && (
        <Illustration width={isCompact ? widths.compact : widths.full} />
      )}
      <ThemedText
        role="heading"
        variant={isCompact ? 'title' : 'display'}
        isCentered
      >
        {title}
      </ThemedText>
      <ThemedText
        variant={isCompact ? 'body' : 'bodyLarge'}
        color="secondary"
        isCentered
        style={!isCompact && styles.narrowDescription}
      >
        {description}
      </ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    alignItems: 'center',
    gap: spacingScale.sm,
    paddingBottom: spacingScale.xs,
  },
  narrowDescription: {
    paddingHorizontal: spacingScale.lg,
    paddingBottom: spacingScale.xs,
  },
});
