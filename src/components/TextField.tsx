import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacingScale } from '../theme/spacingScale';
import { useIsLargeText } from '../theme/useIsLargeText';
import { FieldLayout, type FieldTexts } from './FieldLayout';
import { ThemedIcon, type IconComponent } from './ThemedIcon';
import { ThemedTextInput, type ThemedTextInputProps } from './ThemedTextInput';
import { useFieldStyles } from './useFieldStyles';

const MAX_MULTILINE_HEIGHT = 200;

export interface TextFieldProps
  extends FieldTexts, Omit<ThemedTextInputProps, 'style'> {
  icon?: IconComponent;
  trailing?: ReactNode;
  /** Displays the length of `value` against `maxLength`. */
  hasCounter?: boolean;
}

export function TextField({
  label,
  hint,
  error,
  icon,
  trailing,
  hasCounter = false,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const fieldStyles = useFieldStyles();
  const isLargeText = useIsLargeText();
  const [isFocused, setIsFocused] = useState(false);
  const { value = '', maxLength, multiline } = inputProps;
  const counter =
    hasCounter && maxLength ? `${value.length}/${maxLength}` : undefined;

  return (
    <FieldLayout label={label} hint={hint} error={error} counter={counter}>
      <View
        style={[
          fieldStyles.box,
          isFocused && fieldStyles.focused,
          Boolean(error) && fieldStyles.invalid,
        ]}
      >
        {icon && !isLargeText && <ThemedIcon icon={icon} color="caption" />}
        <ThemedTextInput
          aria-label={label}
          accessibilityHint={error || hint}
          {...inputProps}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={
            multiline && [
              styles.multilineInput,
              isLargeText && styles.tallInput,
            ]
          }
        />
        {trailing}
      </View>
    </FieldLayout>
  );
}

const styles = StyleSheet.create({
  multilineInput: {
    minHeight: 120,
    maxHeight: MAX_MULTILINE_HEIGHT,
    paddingVertical: spacingScale.md,
    textAlignVertical: 'top',
  },
  tallInput: { minHeight: MAX_MULTILINE_HEIGHT },
});
