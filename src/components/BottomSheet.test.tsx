import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { useState } from 'react';
import { BackHandler, Platform, Text } from 'react-native';
import { renderComponent } from '../../dev/testing/renderComponent';
import { ActionButton } from './ActionButton';
import { BottomSheet } from './BottomSheet';

function FilterSheet() {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ActionButton label="Open" onPress={() => setIsOpen(true)} />
      <BottomSheet
        title="Filters"
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
      >
        <Text>Content</Text>
      </BottomSheet>
    </>
  );
}

async function openSheet() {
  await userEvent.press(screen.getByText('Open'));
  // The library's mock renders a sheet inside its screen, which Android hides.
  return screen.findByText('Content', { includeHiddenElements: true });
}

const waitUntilClosed = () =>
  waitFor(() => expect(screen.queryByText('Content')).not.toBeOnTheScreen());

test('opens again after its close button was pressed', async () => {
  await renderComponent(<FilterSheet />);
  await openSheet();

  await userEvent.press(screen.getByRole('button', { name: 'Close' }));
  await waitUntilClosed();

  expect(await openSheet()).toBeOnTheScreen();
});

test('consumes the Android back press and closes', async () => {
  await renderComponent(<FilterSheet />);
  const platform = jest.replaceProperty(Platform, 'OS', 'android');
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  await openSheet();
  platform.restore();
  const handleBackPress = jest.fn(addListener.mock.lastCall[1]);

  await act(async () => handleBackPress());

  expect(handleBackPress).toHaveReturnedWith(true);
  await waitUntilClosed();
});

test('hides the screen beneath it from TalkBack', async () => {
  await renderComponent(<FilterSheet />);
  const platform = jest.replaceProperty(Platform, 'OS', 'android');

  await openSheet();
  platform.restore();

  expect(screen.queryByRole('button', { name: 'Open' })).toBeNull();
});
