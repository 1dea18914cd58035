import { getUtcOffset } from '@damla/common/timeZones';
import Clock from 'lucide-react-native/icons/clock';
import moment from 'moment';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { ChipRow } from '../../../components/ChipRow';
import { ChoiceChip } from '../../../components/ChoiceChip';
import { ThemedDatePicker } from '../../../components/pickers/ThemedDatePicker';
import { SelectField } from '../../../components/SelectField';
import { useFormatters } from '../../../i18n/useFormatters';
import { spacingScale } from '../../../theme/spacingScale';

const PRESETS = [
  { count: 3, unit: 'hours' },
  { count: 12, unit: 'hours' },
  { count: 24, unit: 'hours' },
  { count: 3, unit: 'days' },
] as const;

type Preset = (typeof PRESETS)[number];

interface DeadlineFieldProps {
  value: Date | null;
  onChange: (deadline: Date) => void;
  /** The hospital's zone, in which the time is picked and displayed. */
  timeZone?: string;
  error?: string;
}

export function DeadlineField({
  value,
  onChange,
  timeZone = 'UTC',
  error,
}: DeadlineFieldProps) {
  const { t } = useTranslation('blood');
  const { formatDateTime } = useFormatters();
  const [selectedPreset, setSelectedPreset] = useState<Preset>();
  const [pickerOpenedAt, setPickerOpenedAt] = useState<Date>();
  const pickerDate = value ?? getPresetDate(PRESETS[0], pickerOpenedAt);

  function selectPreset(preset: Preset) {
    setSelectedPreset(preset);
    onChange(getPresetDate(preset));
  }

  function openPicker() {
    Keyboard.dismiss();
    setPickerOpenedAt(new Date());
  }

  function confirmPickedDate(date: Date) {
    setPickerOpenedAt(undefined);
    setSelectedPreset(undefined);
    onChange(date);
  }

  return (
    <View style={styles.field}>
      <SelectField
        label={t('form.neededBy')}
        placeholder={t('form.neededByPlaceholder')}
        icon={Clock}
        value={value ? formatDateTime(value, timeZone) : undefined}
        error={error}
        onPress={openPicker}
      />
      <ChipRow role="radiogroup" aria-label={t('form.presets')}>
        {PRESETS.map(preset => (
          <ChoiceChip
            key={`${preset.count} ${preset.unit}`}
            role="radio"
            label={t(`deadline.${preset.unit}`, { count: preset.count })}
            isSelected={preset === selectedPreset}
            onPress={() => selectPreset(preset)}
          />
        ))}
      </ChipRow>
      {/* Without `maximumDate`: the wheel would snap back silently, whereas the field's error names the limit. */}
      <ThemedDatePicker
        open={pickerOpenedAt !== undefined}
        mode="datetime"
        date={pickerDate}
        minimumDate={pickerOpenedAt}
        timeZoneOffsetInMinutes={getUtcOffset(pickerDate, timeZone)}
        title={t('form.neededBy')}
        confirmText={t('form.confirmTime')}
        onConfirm={confirmPickedDate}
        onCancel={() => setPickerOpenedAt(undefined)}
      />
    </View>
  );
}

function getPresetDate({ count, unit }: Preset, now = new Date()): Date {
  return moment(now).add(count, unit).startOf('minute').toDate();
}

const styles = StyleSheet.create({
  field: { gap: spacingScale.sm },
});
