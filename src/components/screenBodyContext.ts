import { createContext } from 'react';
import type { ViewStyle } from 'react-native';
import { spacingScale } from '../theme/spacingScale';

interface ScreenBodyLayout {
  contentPadding: ViewStyle;
  hasTabHeader: boolean;
}

export const ScreenBodyContext = createContext<ScreenBodyLayout>({
  contentPadding: { padding: spacingScale.gutter },
  hasTabHeader: false,
});
