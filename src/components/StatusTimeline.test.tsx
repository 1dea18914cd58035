import { screen } from '@testing-library/react-native';
import { renderComponent } from '../../dev/testing/renderComponent';
import { StatusTimeline } from './StatusTimeline';

test('a step and its marker are one screen reader element', async () => {
  await renderComponent(
    <StatusTimeline steps={[{ title: 'You applied', status: 'completed' }]} />,
  );

  expect(screen.getByRole('listitem')).toContainElement(
    screen.getByLabelText('Done'),
  );
  expect(screen.queryByRole('img')).toBeNull();
});
