import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { BloodType } from '../../api/generated';
import { spacingScale } from '../../theme/spacingScale';
import { OptionCard } from '../OptionCard';
import { BloodTypeOption } from './BloodTypeOption';
import { RadioGroup } from './RadioGroup';

const BLOOD_TYPE_ROWS: BloodType[][] = [
  ['A+', 'B+', 'AB+', '0+'],
  ['A-', 'B-', 'AB-', '0-'],
];

interface BloodTypePickerProps {
  value: BloodType | null;
  onChange: (bloodType: BloodType) => void;
  hasUnknownOption?: boolean;
}

export function BloodTypePicker({
  value,
  onChange,
  hasUnknownOption = false,
}: BloodTypePickerProps) {
  const { t } = useTranslation('pickers');

  return (
    <RadioGroup label={t('bloodType.label')}>
      {BLOOD_TYPE_ROWS.map((bloodTypes, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          {bloodTypes.map(bloodType => (
            <BloodTypeOption
              key={bloodType}
              bloodType={bloodType}
              isSelected={bloodType === value}
              onPress={() => onChange(bloodType)}
            />
          ))}
        </View>
      ))}
      {hasUnknownOption && (
        <OptionCard
          title={t('bloodType.unknown')}
          isSelected={value === 'unknown'}
          onPress={() => onChange('unknown')}
        />
      )}
    </RadioGroup>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacingScale.sm },
});
