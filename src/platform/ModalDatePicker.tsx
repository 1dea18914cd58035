import DatePicker from 'react-native-date-picker';
import type { DatePickerProps } from '../services';

export function ModalDatePicker(props: DatePickerProps) {
  // A mounted picker removes the listeners of every other picker when it re-renders.
  return props.open ? (
    <DatePicker modal is24hourSource="locale" {...props} />
  ) : null;
}
