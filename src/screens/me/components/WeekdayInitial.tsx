import { useLanguage } from '@damla/common/useLanguage';
import { ThemedText } from '../../../components/ThemedText';
import { MAX_HEADER_FONT_SCALE } from '../../../theme/textStyles';

export function WeekdayInitial({ date }: { date: string }) {
  const language = useLanguage();

  return (
    <ThemedText
      variant="captionStrong"
      color="secondary"
      isCentered
      maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
    >
      {new Date(date).toLocaleDateString(language, {
        weekday: 'narrow',
        timeZone: 'UTC',
      })}
    </ThemedText>
  );
}
