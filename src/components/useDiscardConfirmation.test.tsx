import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { screen, userEvent } from '@testing-library/react-native';
import { renderComponent } from '../../dev/testing/renderComponent';
import { ActionButton } from './ActionButton';
import { ScreenLayout } from './ScreenLayout';
import { useDiscardConfirmation } from './useDiscardConfirmation';

const TestStack = createNativeStackNavigator();

function StartScreen({ navigation }) {
  return (
    <ActionButton label="Edit" onPress={() => navigation.navigate('Form')} />
  );
}

function FormScreen({ navigation, route }) {
  const { discardDialog, allowLeaving } = useDiscardConfirmation(
    route.params.isDirty,
  );

  function saveForm() {
    allowLeaving();
    navigation.goBack();
  }

  return (
    <ScreenLayout title="Profile">
      <ActionButton label="Save" onPress={saveForm} />
      {discardDialog}
    </ScreenLayout>
  );
}

const pressButton = name =>
  userEvent.press(screen.getByRole('button', { name }));

async function openForm(params) {
  await renderComponent(
    <TestStack.Navigator screenOptions={{ headerShown: false }}>
      <TestStack.Screen name="Start" component={StartScreen} />
      <TestStack.Screen
        name="Form"
        component={FormScreen}
        initialParams={params}
      />
    </TestStack.Navigator>,
  );
  await pressButton('Edit');
}

test('leaves an unchanged form without confirmation', async () => {
  await openForm({ isDirty: false });

  await pressButton('Back');

  expect(screen.queryByText('Profile')).not.toBeOnTheScreen();
});

test('stays on a changed form after Keep editing', async () => {
  await openForm({ isDirty: true });

  await pressButton('Back');
  await pressButton('Keep editing');

  expect(screen.getByText('Profile')).toBeOnTheScreen();
});

test('leaves a changed form after Discard', async () => {
  await openForm({ isDirty: true });

  await pressButton('Back');
  await pressButton('Discard');

  expect(screen.queryByText('Profile')).not.toBeOnTheScreen();
});

test('leaves without confirmation after allowLeaving', async () => {
  await openForm({ isDirty: true });

  await pressButton('Save');

  expect(screen.queryByText('Profile')).not.toBeOnTheScreen();
});
