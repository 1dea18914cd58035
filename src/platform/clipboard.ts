import Clipboard from '@react-native-clipboard/clipboard';
import type { ClipboardService } from '../services';

export const clipboard: ClipboardService = {
  copyText: text => Clipboard.setString(text),
};
