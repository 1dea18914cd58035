import { Platform, type ViewProps } from 'react-native';

/** iOS has no trait for `tablist`. VoiceOver announces tabs only inside a `tabbar`. */
export const tabListProps = Platform.select<ViewProps>({
  ios: { accessibilityRole: 'tabbar' },
  default: { role: 'tablist' },
});
