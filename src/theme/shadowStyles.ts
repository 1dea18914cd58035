import type { ViewStyle } from 'react-native';

export const shadowStyles = {
  raised: { boxShadow: '0 6px 16px rgba(17, 24, 39, 0.09)' },
  floating: { boxShadow: '0 6px 18px rgba(17, 24, 39, 0.22)' },
} satisfies Record<string, ViewStyle>;
