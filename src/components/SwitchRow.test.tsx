import { screen, userEvent } from '@testing-library/react-native';
import { renderComponent } from '../../dev/testing/renderComponent';
import { SwitchRow } from './SwitchRow';

test('pressing the row reports the opposite value', async () => {
  const onValueChange = jest.fn();
  await renderComponent(
    <SwitchRow title="Alerts" value onValueChange={onValueChange} />,
  );

  await userEvent.press(
    screen.getByRole('switch', { name: 'Alerts', checked: true }),
  );

  expect(onValueChange).toHaveBeenCalledWith(false);
});

test('a disabled row displays its reason', async () => {
  await renderComponent(
    <SwitchRow
      title="Alerts"
      value
      onValueChange={jest.fn()}
      disabledReason="Add a blood type"
    />,
  );

  expect(
    screen.getByRole('switch', { name: /Add a blood type/ }),
  ).toBeDisabled();
});
