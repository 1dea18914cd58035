import { isolateLeftToRight } from '@damla/common/bidi';
import { StyleSheet, type TextProps } from 'react-native';
import { useServices } from '../services';
import { MAX_SCALED_FONT_SIZE, type TextVariant } from '../theme/textStyles';
import type { ForegroundColor } from '../theme/theme';
import { useTheme } from '../theme/useTheme';
import { isolateOppositeParagraphs } from '@damla/common/textDirection';

export interface ThemedTextProps extends TextProps {
  variant?: TextVariant;
  color?: ForegroundColor;
  isCentered?: boolean;
  /** Keeps the character order of string `children`, such as a code or phone number. */
  isLeftToRight?: boolean;
}

/** Aligns to the layout's start, whatever the script of `children`. */
export function ThemedText({
  variant = 'body',
  color = 'text',
  isCentered = false,
  isLeftToRight = false,
  style,
  children,
  ...textProps
}: ThemedTextProps) {
  const { textStyles, foregroundColors, direction } = useTheme();
  const { Text } = useServices().textScaling;

  function preserveOrder(text: string): string {
    return isLeftToRight && direction === 'rtl'
      ? isolateLeftToRight(text)
      : isolateOppositeParagraphs(text, direction);
  }

  return (
    <Text
      maxFontSizeMultiplier={
        MAX_SCALED_FONT_SIZE / textStyles[variant].fontSize
      }
      {...textProps}
      style={[
        textStyles[variant],
        { color: foregroundColors[color], writingDirection: direction },
        styles.text,
        isCentered && styles.centered,
        style,
      ]}
    >
      {typeof children === 'string' ? preserveOrder(children) : children}
    </Text>
  );
}

const styles = StyleSheet.create({
  text: { includeFontPadding: false },
  centered: { maxWidth: '100%', textAlign: 'center' },
});
