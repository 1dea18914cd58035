import { render, screen } from '@testing-library/react-native';
import { ModalDatePicker } from './ModalDatePicker';

jest.mock('react-native-date-picker', () => 'DatePicker');

const date = new Date('2027-03-10T09:00:00Z');

test('opens the library picker as a modal', () => {
  render(<ModalDatePicker open date={date} />);

  expect(screen.root.props).toMatchObject({ modal: true, open: true, date });
});

test('mounts no picker while closed', () => {
  render(<ModalDatePicker open={false} date={date} />);

  expect(screen.toJSON()).toBeNull();
});
