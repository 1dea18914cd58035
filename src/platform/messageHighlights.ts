import { Platform } from 'react-native';
import type { MessageHighlightsService } from '../services';
import { NativeSystemSurfaces } from './specs/NativeSystemSurfaces';

export const messageHighlights: MessageHighlightsService = {
  subscribe(listener) {
    if (Platform.OS !== 'ios') {
      return () => {};
    }
    const subscription = NativeSystemSurfaces.onHighlightsChange(listener);
    NativeSystemSurfaces.observeHighlights();
    return () => subscription.remove();
  },
};
