import { useTranslation } from 'react-i18next';
import { ChipRow } from '../../../components/ChipRow';
import { ChoiceChip } from '../../../components/ChoiceChip';

interface FilterChipsProps<Value> {
  values: readonly Value[];
  /** Undefined selects the leading "All" chip. */
  selectedValue: Value | undefined;
  getLabel: (value: Value) => string;
  onChange: (value: Value | undefined) => void;
}

export function FilterChips<Value extends string>({
  values,
  selectedValue,
  getLabel,
  onChange,
}: FilterChipsProps<Value>) {
  const { t } = useTranslation('give');

  return (
    <ChipRow isScrollable role="radiogroup">
      {[undefined, ...values].map(value => (
        <ChoiceChip
          key={value ?? ''}
          role="radio"
          label={value ? getLabel(value) : t('donations.all')}
          isSelected={value === selectedValue}
          onPress={() => onChange(value)}
        />
      ))}
    </ChipRow>
  );
}
