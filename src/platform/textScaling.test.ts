import { renderHook } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { textScaling } from './textScaling';

test('the font scale is that of the window', () => {
  Dimensions.set({ window: { ...Dimensions.get('window'), fontScale: 1.3 } });

  const { result } = renderHook(textScaling.useFontScale);

  expect(result.current).toBe(1.3);
});
