import Clipboard from '@react-native-clipboard/clipboard';
import { clipboard } from './clipboard';

jest.mock('@react-native-clipboard/clipboard', () => ({
  setString: jest.fn(),
}));

test('copies text to the system clipboard', () => {
  clipboard.copyText('7K3M9QX2AB');

  expect(Clipboard.setString).toHaveBeenCalledWith('7K3M9QX2AB');
});
