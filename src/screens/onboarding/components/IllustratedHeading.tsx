import type { ComponentType } from 'react';
import { StyleSheet, View } from 'react-native';
import { ThemedText } from '../../../components/ThemedText';
import { spacingScale } from '../../../theme/spacingScale';
import { useIsShortWindow } from '../../../theme/useIsShortWindow';

const ILLUSTRATION_WIDTHS = {
  regular: { shortWindow: 110, tallWindow: 190 },
  large: { shortWindow: 200, tallWindow: 320 },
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
  const isShortWindow = useIsShortWindow();
  const widths = ILLUSTRATION_WIDTHS[illustrationSize];

  return (
    <View style={styles.heading}>
      {Illustration && (
        <Illustration
          width={isShortWindow ? widths.shortWindow : widths.tallWindow}
        />
      )}
      <ThemedText
        role="heading"
        variant={isShortWindow ? 'title' : 'display'}
        isCentered
      >
        {title}
      </ThemedText>
      <ThemedText
        variant={isShortWindow ? 'body' : 'bodyLarge'}
        color="secondary"
        isCentered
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
});
