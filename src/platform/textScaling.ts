import { Text, useWindowDimensions } from 'react-native';
import type { TextScalingService } from '../services';

export const textScaling: TextScalingService = {
  Text,
  useFontScale: () => useWindowDimensions().fontScale,
};
