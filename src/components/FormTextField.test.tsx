import { screen, userEvent } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';
import { getAnnouncements } from '../../dev/testing/announcements';
import { renderComponent } from '../../dev/testing/renderComponent';
import { ActionButton } from './ActionButton';
import { FormTextField } from './FormTextField';

function NameForm({ onSubmit = jest.fn() }) {
  const form = useForm({ defaultValues: { name: '' } });
  return (
    <>
      <FormTextField
        control={form.control}
        name="name"
        label="Name"
        maxLength={20}
        hasCounter
      />
      <ActionButton
        label="Save"
        onPress={form.handleSubmit(values => onSubmit(values))}
      />
      <ActionButton
        label="Reject"
        onPress={() => form.setError('name', { message: 'Enter your name' })}
      />
    </>
  );
}

test('submits the typed text', async () => {
  const onSubmit = jest.fn();
  await renderComponent(<NameForm onSubmit={onSubmit} />);

  await userEvent.type(screen.getByLabelText('Name'), 'Deniz');
  await userEvent.press(screen.getByText('Save'));

  expect(onSubmit).toHaveBeenCalledWith({ name: 'Deniz' });
});

test('counts characters against maxLength', async () => {
  await renderComponent(<NameForm />);

  await userEvent.type(screen.getByLabelText('Name'), 'Deniz');

  expect(screen.getByText('5/20')).toBeOnTheScreen();
});

test('displays and announces the field error', async () => {
  await renderComponent(<NameForm />);

  await userEvent.press(screen.getByText('Reject'));

  expect(screen.getByRole('alert')).toHaveTextContent('Enter your name');
  expect(getAnnouncements()).toContain('Enter your name');
});
