import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo, View } from 'react-native';
import { renderComponent } from '../../dev/testing/renderComponent';
import { showToast } from './showToast';

test('displays the message and announces it', async () => {
  await renderComponent(<View />);

  act(() => showToast({ message: 'Link copied' }));

  expect(screen.getByText('Link copied')).toBeOnTheScreen();
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    'Link copied',
  );
});
