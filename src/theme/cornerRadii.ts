export const cornerRadii = {
  sm: 8,
  /** Icon discs and small buttons. */
  md: 12,
  /** Cards, fields and buttons. */
  lg: 16,
  /** Headers, sheets and dialogs. */
  xl: 24,
  full: 999,
} as const;
