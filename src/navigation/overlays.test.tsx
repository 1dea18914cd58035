import { useNavigation } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, screen } from '@testing-library/react-native';
import { View } from 'react-native';
import { pressButton } from '../../dev/testing/interactions';
import { renderComponent } from '../../dev/testing/renderComponent';
import { ActionButton } from '../components/ActionButton';
import { BottomSheet } from '../components/BottomSheet';
import { ConfirmDialog } from '../components/ConfirmDialog';
import { showToast } from '../components/showToast';

const { Navigator, Screen } = createNativeStackNavigator();

function FirstScreen({ overlay }) {
  const navigation = useNavigation();
  return (
    <>
      <ActionButton
        label="Next"
        onPress={() => navigation.navigate('Second')}
      />
      {overlay}
    </>
  );
}

function renderScreens(overlay = null) {
  return renderComponent(
    <Navigator screenOptions={{ headerShown: false }}>
      <Screen name="First">{() => <FirstScreen overlay={overlay} />}</Screen>
      <Screen name="Second" component={View} />
    </Navigator>,
  );
}

test('a sheet closes when another screen opens', async () => {
  const onClose = jest.fn();
  await renderScreens(<BottomSheet isOpen title="Filters" onClose={onClose} />);

  await pressButton('Next');

  expect(onClose).toHaveBeenCalled();
});

test('a dialog does not cover another screen', async () => {
  await renderScreens(
    <ConfirmDialog isOpen title="Withdraw?" message="" confirmLabel="Yes" />,
  );
  await screen.findByText('Withdraw?');

  await pressButton('Next');

  expect(
    screen.queryByText('Withdraw?', { includeHiddenElements: true }),
  ).not.toBeOnTheScreen();
});

test.each([
  ['danger', false],
  ['success', true],
])('after a navigation, a %s toast is visible: %s', async (tone, isVisible) => {
  await renderScreens();
  act(() => showToast({ tone, message: 'Result' }));

  await pressButton('Next');

  expect(screen.queryByText('Result') !== null).toBe(isVisible);
});
