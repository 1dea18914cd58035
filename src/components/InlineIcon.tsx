import { useFontScale } from '../theme/useFontScale';
import { ThemedIcon, type ThemedIconProps } from './ThemedIcon';

const MAX_ICON_SCALE = 1.6;

/** An icon on a line of text, which grows with that text. */
export function InlineIcon({ size = 16, ...iconProps }: ThemedIconProps) {
  const scale = Math.min(useFontScale(), MAX_ICON_SCALE);

  return <ThemedIcon {...iconProps} size={Math.round(size * scale)} />;
}
