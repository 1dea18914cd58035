import { ChipRow } from './ChipRow';
import { ChoiceChip } from './ChoiceChip';

interface FilterChipsProps<Value> {
  values: readonly Value[];
  /** Undefined selects the leading chip, which displays `allLabel`. */
  selectedValue: Value | undefined;
  allLabel: string;
  getLabel: (value: Value) => string;
  onChange: (value: Value | undefined) => void;
}

export function FilterChips<Value>({
  values,
  selectedValue,
  allLabel,
  getLabel,
  onChange,
}: FilterChipsProps<Value>) {
  return (
    <ChipRow isScrollable role="radiogroup">
      {[undefined, ...values].map((value, index) => (
        <ChoiceChip
          key={index}
          role="radio"
          label={value ? getLabel(value) : allLabel}
          isSelected={value === selectedValue}
          onPress={() => onChange(value)}
        />
      ))}
    </ChipRow>
  );
}
