import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** While its screen is focused, calls `onBackPress` instead of navigating back. */
export function useAndroidBackPress(onBackPress: () => void): void {
  const isScreenFocused = useIsFocused();
  const handleBackPress = useEffectEvent(onBackPress);

  useEffect(() => {
    if (Platform.OS !== 'android' || !isScreenFocused) {
      return undefined;
    }
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        handleBackPress();
        return true;
      },
    );
    return () => subscription.remove();
  }, [isScreenFocused]);
}
