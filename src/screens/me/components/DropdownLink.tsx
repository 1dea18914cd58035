import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { BottomSheet } from '../../../components/BottomSheet';
import { OptionCard } from '../../../components/OptionCard';
import { RadioGroup } from '../../../components/pickers/RadioGroup';
import { TextLink } from '../../../components/TextLink';
import { spacingScale } from '../../../theme/spacingScale';
import { useIsLargeText } from '../../../theme/useIsLargeText';

interface DropdownLinkProps<Value> {
  title: string;
  options: { value: Value; label: string; description?: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** The label of the selected option, which opens a sheet with all `options`. */
export function DropdownLink<Value extends string>({
  title,
  options,
  value,
  onChange,
}: DropdownLinkProps<Value>) {
  const isLargeText = useIsLargeText();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function selectValue(newValue: Value) {
    setIsSheetOpen(false);
    onChange(newValue);
  }

  return (
    <>
      <TextLink
        variant="subheading"
        label={options.find(option => option.value === value)?.label ?? title}
        accessibilityHint={title}
        trailingIcon={ChevronDown}
        onPress={() => setIsSheetOpen(true)}
        style={[styles.link, !isLargeText && styles.inlineLink]}
      />
      <BottomSheet
        isOpen={isSheetOpen}
        title={title}
        onClose={() => setIsSheetOpen(false)}
      >
        <RadioGroup label={title}>
          {options.map(option => (
            <OptionCard
              key={option.value}
              title={option.label}
              subtitle={option.description}
              subtitleColor="secondary"
              isSelected={option.value === value}
              onPress={() => selectValue(option.value)}
            />
          ))}
        </RadioGroup>
      </BottomSheet>
    </>
  );
}

const styles = StyleSheet.create({
  link: { flexShrink: 1, alignSelf: 'center' },
  // Offsets the part of the touch target that exceeds the text.
  inlineLink: { marginVertical: -spacingScale.md },
});
