import { fireEvent, render, screen } from '@testing-library/react-native';
import { FakeDatePicker } from './FakeDatePicker';

function pickDate(...labels) {
  const onConfirm = jest.fn();
  render(
    <FakeDatePicker
      open
      mode="datetime"
      date={new Date('2027-03-10T15:00+03:00')}
      minimumDate={new Date('2027-03-10T12:10+03:00')}
      maximumDate={new Date('2027-03-17T12:10+03:00')}
      timeZoneOffsetInMinutes={180}
      locale="en"
      theme="light"
      title="Needed by"
      confirmText="Done"
      cancelText="Cancel"
      onConfirm={onConfirm}
      onCancel={jest.fn()}
    />,
  );
  labels.forEach(label => fireEvent.press(screen.getByLabelText(label)));
  fireEvent.press(screen.getByText('Done'));
  return onConfirm.mock.lastCall[0];
}

test('confirms the selected day and time at the given UTC offset', () => {
  expect(pickDate('2027-03-12', '18:00')).toEqual(
    new Date('2027-03-12T15:00Z'),
  );
});

test('clamps the time on the last day to maximumDate', () => {
  expect(pickDate('2027-03-17')).toEqual(new Date('2027-03-17T12:10+03:00'));
});

test('offers no day after maximumDate', () => {
  pickDate();

  expect(screen.queryByLabelText('2027-03-18')).toBeNull();
});
