/** Props of the modal date and time picker. */
export interface DatePickerProps {
  open: boolean;
  mode: 'date' | 'time' | 'datetime';
  date: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  /** UTC offset of the displayed times. Defaults to the device's. */
  timeZoneOffsetInMinutes?: number;
  locale: string;
  theme: 'light' | 'dark';
  title: string;
  confirmText: string;
  cancelText: string;
  onConfirm: (date: Date) => void;
  onCancel: () => void;
}
