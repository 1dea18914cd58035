import {
  BottomSheetTextInput,
  useBottomSheetInternal,
} from '@gorhom/bottom-sheet';
import type { ComponentType, Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { createThemedStyles } from '../theme/createThemedStyles';
import { spacingScale } from '../theme/spacingScale';
import { MAX_SCALED_FONT_SIZE } from '../theme/textStyles';
import { useTheme } from '../theme/useTheme';

export interface ThemedTextInputProps extends TextInputProps {
  ref?: Ref<TextInput>;
  /** For e-mail addresses, phone numbers and codes. */
  isLeftToRight?: boolean;
}

// The library types its ref as gesture-handler's wrapper, which forwards to TextInput.
const SheetTextInput =
  BottomSheetTextInput as ComponentType<ThemedTextInputProps>;

/** The borderless input inside `TextField` and `SearchField`. */
export function ThemedTextInput({
  isLeftToRight = false,
  style,
  ...inputProps
}: ThemedTextInputProps) {
  const { colors, tones, colorScheme, textStyles } = useTheme();
  const styles = useStyles();
  // A sheet moves above the keyboard only for its own input component.
  const isInsideSheet = useBottomSheetInternal(true) !== null;
  const Input = isInsideSheet ? SheetTextInput : TextInput;

  return (
    <Input
      placeholderTextColor={colors.textCaption}
      cursorColor={tones.brand.accent}
      keyboardAppearance={colorScheme}
      maxFontSizeMultiplier={
        MAX_SCALED_FONT_SIZE / textStyles.bodyLarge.fontSize
      }
      {...inputProps}
      style={[styles.input, isLeftToRight && styles.leftToRight, style]}
    />
  );
}

const useStyles = createThemedStyles(({ colors, textStyles, direction }) => ({
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingHorizontal: 0,
    paddingVertical: spacingScale.sm,
    color: colors.text,
    // A lineHeight would move single-line text off centre on iOS.
    fontFamily: textStyles.bodyLarge.fontFamily,
    fontSize: textStyles.bodyLarge.fontSize,
    includeFontPadding: false,
    // Unlike Text, TextInput does not mirror textAlign.
    textAlign: direction === 'rtl' ? 'right' : 'left',
    writingDirection: direction,
    // The surrounding field draws the focus indicator.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  leftToRight: { writingDirection: 'ltr' },
}));
