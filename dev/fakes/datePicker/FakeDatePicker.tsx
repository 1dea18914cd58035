import moment, { type Moment } from 'moment';
import { useState } from 'react';
import { Modal, Pressable, StyleSheet, Text, View } from 'react-native';
import type { DatePickerProps } from '../../../src/services';
import { OptionColumn } from './OptionColumn';
import { PICKER_COLORS } from './pickerColors';
import { clampToRange, listDayOptions, listTimeOptions } from './pickerOptions';

/** Days are radios labelled `YYYY-MM-DD`, and times are radios labelled `HH:mm`. */
export function FakeDatePicker(props: DatePickerProps) {
  return props.open ? <PickerDialog {...props} /> : null;
}

function PickerDialog(props: DatePickerProps) {
  const { date, mode, locale, title, onCancel } = props;
  const colors = PICKER_COLORS[props.theme];
  const utcOffset = props.timeZoneOffsetInMinutes ?? moment(date).utcOffset();
  const initialDate = clampToRange(moment(date).utcOffset(utcOffset), props);
  const [selection, setSelection] = useState(initialDate);
  const columnProps = {
    selection,
    locale,
    colors,
    onSelect: (option: Moment) => setSelection(clampToRange(option, props)),
  };
  const actions = [
    { text: props.cancelText, onPress: onCancel },
    {
      text: props.confirmText,
      onPress: () => props.onConfirm(selection.toDate()),
    },
  ];

  return (
    <Modal transparent aria-label={title} onRequestClose={onCancel}>
      <View style={styles.backdrop}>
        <View style={[styles.dialog, { backgroundColor: colors.surface }]}>
          <Text role="heading" style={[styles.title, { color: colors.text }]}>
            {title}
          </Text>
          <View style={styles.row}>
            {mode !== 'time' && (
              <OptionColumn
                unit="day"
                options={listDayOptions(initialDate, selection, props)}
                {...columnProps}
              />
            )}
            {mode !== 'date' && (
              <OptionColumn
                unit="minute"
                options={listTimeOptions(selection, props)}
                {...columnProps}
              />
            )}
          </View>
          <View style={styles.row}>
            {actions.map(({ text, onPress }) => (
              <Pressable
                key={text}
                role="button"
                style={({ pressed }) => [
                  styles.action,
                  pressed && { backgroundColor: colors.selection },
                ]}
                onPress={onPress}
              >
                <Text style={[styles.actionText, { color: colors.accent }]}>
                  {text}
                </Text>
              </Pressable>
            ))}
          </View>
        </View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: 20,
    backgroundColor: 'rgba(0, 0, 0, 0.5)',
  },
  dialog: {
    width: '100%',
    maxWidth: 340,
    gap: 16,
    padding: 20,
    paddingBottom: 12,
    borderRadius: 24,
  },
  title: { fontSize: 18, fontWeight: '600', textAlign: 'center' },
  row: { flexDirection: 'row', gap: 12 },
  action: {
    flex: 1,
    minHeight: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 12,
  },
  actionText: { fontSize: 16, fontWeight: '600' },
});
