import { act, screen } from '@testing-library/react-native';
import { View } from 'react-native';
import { getAnnouncements } from '../../dev/testing/announcements';
import { renderComponent } from '../../dev/testing/renderComponent';
import { showToast } from './showToast';

test('displays the message and announces it', async () => {
  await renderComponent(<View />);

  act(() => showToast({ message: 'Link copied' }));

  expect(screen.getByText('Link copied')).toBeOnTheScreen();
  expect(getAnnouncements()).toContain('Link copied');
});
