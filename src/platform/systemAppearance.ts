import { Appearance } from 'react-native';
import type { SystemAppearanceService } from '../services';

export const systemAppearance: SystemAppearanceService = {
  applyAppearance: appearance =>
    Appearance.setColorScheme(
      appearance === 'system' ? 'unspecified' : appearance,
    ),
};
