import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'react-native';
import { useTheme } from '../theme/useTheme';

/** Renders only while its screen is focused, since other screens stay mounted. */
export function FocusedStatusBar({
  isOnDarkBackground = false,
}: {
  isOnDarkBackground?: boolean;
}) {
  const { colorScheme } = useTheme();
  const isFocused = useIsFocused();
  const hasLightContent = isOnDarkBackground || colorScheme === 'dark';

  return isFocused ? (
    <StatusBar barStyle={hasLightContent ? 'light-content' : 'dark-content'} />
  ) : null;
}
