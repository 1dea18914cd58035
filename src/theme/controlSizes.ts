export const controlSizes = {
  /** Minimum width and height of anything pressable. */
  touchTarget: 44,
  /** Minimum height of buttons and fields. */
  height: 52,
} as const;
