import { toAsciiDigits } from '@damla/common/numbers';
import { useState } from 'react';
import { View } from 'react-native';
import { cornerRadii } from '../theme/cornerRadii';
import { createThemedStyles } from '../theme/createThemedStyles';
import { spacingScale } from '../theme/spacingScale';
import { FieldLayout, type FieldTexts } from './FieldLayout';
import { ThemedText } from './ThemedText';
import { ThemedTextInput } from './ThemedTextInput';
import { useFieldStyles } from './useFieldStyles';

interface CodeFieldProps extends FieldTexts {
  value: string;
  /** Receives at most `length` ASCII digits. */
  onChangeText: (code: string) => void;
  length?: number;
  autoFocus?: boolean;
}

/** One transparent input covers the cells, so paste and autofill enter the whole code. */
export function CodeField({
  label,
  hint,
  error,
  value,
  onChangeText,
  length = 6,
  ...inputProps
}: CodeFieldProps) {
  const fieldStyles = useFieldStyles();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const focusedIndex = isFocused
    ? Math.min(value.length, length - 1)
    : undefined;

  return (
    <FieldLayout label={label} hint={hint} error={error}>
      <View>
        <View aria-hidden style={styles.cells}>
          {Array.from({ length }, (_, index) => (
            <View
              key={index}
              style={[
                fieldStyles.box,
                styles.cell,
                Boolean(error) && fieldStyles.invalid,
                index === focusedIndex && fieldStyles.focused,
              ]}
            >
              <ThemedText variant="title">{value[index]}</ThemedText>
            </View>
          ))}
        </View>
        <ThemedTextInput
          {...inputProps}
          aria-label={label}
          accessibilityHint={error || hint}
          value={value}
          inputMode="numeric"
          autoComplete="one-time-code"
          caretHidden
          isLeftToRight
          onChangeText={text =>
            onChangeText(
              toAsciiDigits(text).replace(/\D/g, '').slice(0, length),
            )
          }
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={styles.input}
        />
      </View>
    </FieldLayout>
  );
}

const useStyles = createThemedStyles(({ direction }) => ({
  // Digits read left to right in every language.
  cells: {
    flexDirection: direction === 'rtl' ? 'row-reverse' : 'row',
    gap: spacingScale.sm,
  },
  cell: {
    flex: 1,
    minHeight: 60,
    justifyContent: 'center',
    paddingStart: 0,
    paddingEnd: 0,
    borderRadius: cornerRadii.md,
  },
  // iOS does not deliver touches to a view whose opacity is 0.01 or less.
  input: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    color: 'transparent',
    opacity: 0.02,
  },
}));
