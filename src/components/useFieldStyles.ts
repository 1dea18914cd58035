import { controlSizes } from '../theme/controlSizes';
import { cornerRadii } from '../theme/cornerRadii';
import { createThemedStyles } from '../theme/createThemedStyles';
import { spacingScale } from '../theme/spacingScale';

/** The bordered box that text, search and select fields share. */
export const useFieldStyles = createThemedStyles(({ colors, tones }) => ({
  box: {
    minHeight: controlSizes.height,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacingScale.md,
    paddingStart: spacingScale.lg,
    paddingEnd: spacingScale.lg,
    borderRadius: cornerRadii.lg,
    borderWidth: 1,
    borderColor: colors.fieldBorder,
    backgroundColor: colors.card,
  },
  focused: {
    borderColor: tones.brand.accent,
    boxShadow: `0 0 0 1px ${tones.brand.accent}`,
  },
  invalid: {
    borderColor: tones.danger.accent,
    boxShadow: `0 0 0 1px ${tones.danger.accent}`,
  },
}));
