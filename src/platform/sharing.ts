import { Platform, Share } from 'react-native';
import type { SharingService } from '../services';

export const sharing: SharingService = {
  async share({ title, message, url }) {
    if (Platform.OS === 'ios') {
      await Share.share({ message, url }, { subject: title });
      return;
    }
    // Android ignores the `url` field.
    await Share.share(
      { title, message: url ? `${message}\n${url}` : message },
      { dialogTitle: title },
    );
  },
};
