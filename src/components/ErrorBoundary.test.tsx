import { screen, userEvent } from '@testing-library/react-native';
import { Text } from 'react-native';
import { renderComponent } from '../../dev/testing/renderComponent';

test('a render error shows a page whose Retry renders the content again', async () => {
  // React logs the errors that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  let isFailing = true;
  function Content() {
    if (isFailing) {
      throw new Error('Render failed.');
    }
    return <Text>Content</Text>;
  }
  await renderComponent(<Content />);

  isFailing = false;
  await userEvent.press(screen.getByRole('button', { name: 'Retry' }));

  expect(await screen.findByText('Content')).toBeOnTheScreen();
});
