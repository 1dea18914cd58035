import { act, screen, userEvent } from '@testing-library/react-native';
import { renderComponent } from '../../dev/testing/renderComponent';
import { ActionButton } from './ActionButton';

async function renderButton(props = {}) {
  const onPress = jest.fn();
  const { services } = await renderComponent(
    <ActionButton label="Apply" onPress={onPress} {...props} />,
  );
  const setConnected = isConnected =>
    act(() => services.network.store.setState({ isConnected }));
  return { onPress, setConnected };
}

const getButton = () => screen.getByRole('button', { name: 'Apply' });

test('calls onPress without the press event', async () => {
  const { onPress } = await renderButton();

  await userEvent.press(getButton());

  expect(onPress.mock.calls).toEqual([[]]);
});

test('ignores presses while loading', async () => {
  const { onPress } = await renderButton({ isLoading: true });

  await userEvent.press(getButton());

  expect(onPress).not.toHaveBeenCalled();
});

test('displays the reason why it is disabled', async () => {
  await renderButton({ disabledReason: 'This listing is full' });

  expect(getButton()).toBeDisabled();
  expect(screen.getByText('This listing is full')).toBeOnTheScreen();
});

test('disables a write, with a reason, while offline', async () => {
  const { setConnected } = await renderButton({ requiresNetwork: true });

  setConnected(false);

  expect(getButton()).toBeDisabled();
  expect(
    screen.getByText('Available when you’re back online'),
  ).toBeOnTheScreen();
});

test('stays enabled offline when it needs no network', async () => {
  const { setConnected } = await renderButton();

  setConnected(false);

  expect(getButton()).toBeEnabled();
});
