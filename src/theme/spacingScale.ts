export const spacingScale = {
  xxs: 2,
  xs: 4,
  sm: 8,
  /** Between cards. */
  md: 12,
  /** Card padding. */
  lg: 16,
  /** Horizontal screen padding. */
  gutter: 20,
  /** Between sections. */
  xl: 24,
  xxl: 32,
} as const;
